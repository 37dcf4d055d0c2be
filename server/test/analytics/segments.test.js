import assert from "node:assert/strict";
import { test } from "node:test";
import { classifyStudent } from "../../src/modules/analytics/segments.js";

const cases = [
  [85, 80, "engaged"],
  [84.99, 80, "steady"],
  [85, 79.99, "steady"],
  [60, 40, "steady"],
  [59.99, 100, "at_risk"],
  [100, 39.99, "at_risk"],
  [85, 40, "quiet_attendee"],
  [85, 49.99, "quiet_attendee"],
  [85, 50, "steady"],
  [84.99, 45, "steady"],
  [100, null, "steady"],
  [0, null, "at_risk"],
  [null, 0, null],
];

for (const [attendanceRate, participationRate, expectedSegment] of cases) {
  test(`classifyStudent returns ${expectedSegment} for attendance ${attendanceRate} and participation ${participationRate}`, () => {
    assert.equal(
      classifyStudent({ attendanceRate, participationRate }).segment,
      expectedSegment,
    );
  });
}

test("classifyStudent explains at_risk with only the met condition", () => {
  const { conditions } = classifyStudent({
    attendanceRate: 90,
    participationRate: 10,
  });

  assert.deepEqual(conditions, [
    { metric: "participationRate", comparison: "below", threshold: 40 },
  ]);
});

test("classifyStudent explains steady with the unmet condition of engaged", () => {
  const { conditions } = classifyStudent({
    attendanceRate: 70,
    participationRate: 95,
  });

  assert.deepEqual(conditions, [
    { metric: "attendanceRate", comparison: "at_least", threshold: 85 },
  ]);
});
