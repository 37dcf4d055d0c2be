import { t } from "i18next";

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function describeClassTimeZone(timeZone) {
  return t("classes:otherTimeZone", { timeZone: timeZone.replace(/_/g, " ") });
}
