export const TONES_BY_SEGMENT = {
  engaged: "success",
  steady: "info",
  quiet_attendee: "warning",
  at_risk: "danger",
};

export const SEGMENTS = Object.keys(TONES_BY_SEGMENT);
