import { joinDetails } from "@rostrum/ui";
import { t } from "i18next";

/** Returns, for example, "Quiz · 5 questions". */
export function describeActivity(kind, questionCount) {
  return joinDetails(
    t(`common:activityKind.${kind}`),
    t("common:questionCount", { count: questionCount }),
  );
}
