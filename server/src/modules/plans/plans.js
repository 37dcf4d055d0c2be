import { ApiError } from "../../lib/errors.js";

/** In ascending order. `null` means unlimited. */
export const PLAN_LIMITS = {
  free: {
    maxClasses: 2,
    maxStudents: 60,
    analyticsMonths: 12,
    hasPdfExport: false,
    hasCloudBackup: false,
  },
  instructor: {
    maxClasses: 10,
    maxStudents: 300,
    analyticsMonths: 12,
    hasPdfExport: false,
    hasCloudBackup: true,
  },
  associate: {
    maxClasses: 30,
    maxStudents: 1000,
    analyticsMonths: 12,
    hasPdfExport: true,
    hasCloudBackup: true,
  },
  professor: {
    maxClasses: null,
    maxStudents: 3000,
    analyticsMonths: null,
    hasPdfExport: true,
    hasCloudBackup: true,
  },
};

export const PLAN_IDS = Object.keys(PLAN_LIMITS);

const PROPERTY_BY_LIMIT = {
  classes: "maxClasses",
  students: "maxStudents",
  analytics_history: "analyticsMonths",
  pdf_export: "hasPdfExport",
  cloud_backup: "hasCloudBackup",
};

export function getPlan(planId) {
  return { id: planId, ...PLAN_LIMITS[planId] };
}

/** Returns "free" once `now` is past `planExpiresAt`. */
export function getEffectivePlan({ plan, planExpiresAt }, now) {
  return planExpiresAt !== null && planExpiresAt < now ? "free" : plan;
}

function getAllowance(plan, limit) {
  return PLAN_LIMITS[plan][PROPERTY_BY_LIMIT[limit]];
}

function isWithinAllowance(allowance, requestedCount) {
  if (typeof allowance === "boolean") return allowance;
  return allowance === null || requestedCount <= allowance;
}

/**
 * Throws 402 unless `plan` includes `limit`. `requestedCount` is the total after the write, for counted limits.
 * `isOwner` is false when an assistant reaches the limit of the class owner's plan.
 * `details.requiredPlan` is the lowest plan that lifts the limit, or `null` when none does.
 */
export function assertPlanAllows({
  plan,
  limit,
  requestedCount,
  isOwner = true,
}) {
  const allowance = getAllowance(plan, limit);
  if (isWithinAllowance(allowance, requestedCount)) return;

  const requiredPlan = PLAN_IDS.find((planId) =>
    isWithinAllowance(getAllowance(planId, limit), requestedCount),
  );
  throw new ApiError(
    402,
    "plan_limit",
    `The request exceeds limit "${limit}" of plan "${plan}".`,
    {
      limit,
      plan,
      requiredPlan: requiredPlan ?? null,
      isOwner,
      ...(requestedCount !== undefined && {
        maxCount: allowance,
        requestedCount,
      }),
    },
  );
}
