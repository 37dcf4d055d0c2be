import assert from "node:assert/strict";
import { test } from "node:test";
import { assertPlanAllows } from "../../src/modules/plans/plans.js";

test("assertPlanAllows accepts a count equal to the limit", () => {
  assert.doesNotThrow(() =>
    assertPlanAllows({ plan: "free", limit: "students", requestedCount: 60 }),
  );
});

test("assertPlanAllows accepts any count for an unlimited allowance", () => {
  assert.doesNotThrow(() =>
    assertPlanAllows({
      plan: "professor",
      limit: "classes",
      requestedCount: 10_000,
    }),
  );
});

test("assertPlanAllows throws 402 with the details that the upgrade prompt shows", () => {
  const request = {
    plan: "free",
    limit: "students",
    requestedCount: 61,
    isOwner: false,
  };

  assert.throws(() => assertPlanAllows(request), {
    statusCode: 402,
    code: "plan_limit",
    details: { ...request, maxCount: 60, requiredPlan: "instructor" },
  });
});

for (const [limit, requestedCount, requiredPlan] of [
  ["classes", 3, "instructor"],
  ["classes", 31, "professor"],
  ["students", 301, "associate"],
  ["students", 3001, null],
  ["analytics_history", 13, "professor"],
  ["pdf_export", undefined, "associate"],
  ["cloud_backup", undefined, "instructor"],
]) {
  test(`requiredPlan is ${requiredPlan} for limit ${limit} and requestedCount ${requestedCount}`, () => {
    assert.throws(
      () => assertPlanAllows({ plan: "free", limit, requestedCount }),
      (error) => error.details.requiredPlan === requiredPlan,
    );
  });
}
