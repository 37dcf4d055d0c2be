const COMPARISONS = {
  at_least: (rate, threshold) => rate >= threshold,
  below: (rate, threshold) => rate < threshold,
};

const ENGAGED_CONDITIONS = [
  { metric: "attendanceRate", comparison: "at_least", threshold: 85 },
  { metric: "participationRate", comparison: "at_least", threshold: 80 },
];

// The first matching rule applies.
export const SEGMENT_RULES = [
  { segment: "engaged", minMetCount: 2, conditions: ENGAGED_CONDITIONS },
  {
    segment: "at_risk",
    minMetCount: 1,
    conditions: [
      { metric: "attendanceRate", comparison: "below", threshold: 60 },
      { metric: "participationRate", comparison: "below", threshold: 40 },
    ],
  },
  {
    segment: "quiet_attendee",
    minMetCount: 2,
    conditions: [
      { metric: "attendanceRate", comparison: "at_least", threshold: 85 },
      { metric: "participationRate", comparison: "below", threshold: 50 },
    ],
  },
];

export const SEGMENTS = ["engaged", "steady", "quiet_attendee", "at_risk"];

function isConditionMet(rates, { metric, comparison, threshold }) {
  const rate = rates[metric];
  return rate !== null && COMPARISONS[comparison](rate, threshold);
}

/**
 * Returns the `segment` for unrounded `rates`, and the `conditions` that explain it:
 * those that the student meets, or for "steady" those of "engaged" that the student does not meet.
 */
export function classifyStudent(rates) {
  if (rates.attendanceRate === null) return { segment: null, conditions: [] };

  for (const { segment, minMetCount, conditions } of SEGMENT_RULES) {
    const metConditions = conditions.filter((condition) =>
      isConditionMet(rates, condition),
    );
    if (metConditions.length >= minMetCount) {
      return { segment, conditions: metConditions };
    }
  }
  return {
    segment: "steady",
    conditions: ENGAGED_CONDITIONS.filter(
      (condition) => !isConditionMet(rates, condition),
    ),
  };
}
