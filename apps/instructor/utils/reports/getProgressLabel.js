import { t } from "i18next";

export function getProgressLabel(downloadPercent) {
  return downloadPercent === null
    ? t("reports:preparing")
    : t("reports:downloading", { percent: downloadPercent });
}
