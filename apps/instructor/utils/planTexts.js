import { joinDetails } from "@rostrum/ui";
import { t } from "i18next";

export function summarizePlan(plan) {
  return joinDetails(
    plan.maxClasses === null
      ? t("billing:summary.unlimitedClasses")
      : t("billing:summary.classes", { count: plan.maxClasses }),
    t("billing:summary.students", { count: plan.maxStudents }),
    plan.hasPdfExport && t("billing:summary.pdfExport"),
    plan.analyticsMonths === null && t("billing:summary.fullHistory"),
  );
}

/** Returns the upgrade prompt's `title` and `message` for the `details` of a 402 response. */
export function describePlanLimit({
  limit,
  plan,
  requiredPlan,
  isOwner,
  maxCount,
  requestedCount,
}) {
  const reason = t(`billing:limits.${limit}.reason`, {
    plan: t(`billing:planNames.${plan}`),
    maxCount,
    requestedCount,
  });
  if (requiredPlan === null) {
    return {
      title: t("billing:prompt.noPlanTitle"),
      message: t("billing:prompt.noPlanMessage", { reason }),
    };
  }

  const values = {
    reason,
    requiredPlan: t(`billing:planNames.${requiredPlan}`),
  };
  if (!isOwner) {
    return {
      title: t("billing:prompt.assistantTitle"),
      message: t("billing:prompt.assistantMessage", values),
    };
  }
  return {
    title: t(`billing:limits.${limit}.title`),
    message: t("billing:prompt.ownerMessage", values),
  };
}
