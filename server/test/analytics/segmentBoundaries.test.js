import assert from "node:assert/strict";
import { test } from "node:test";
import times from "lodash-es/times.js";
import {
  buildAnsweredQuestions,
  CORRECT_CHOICE,
  createAttendanceHistory,
  createClassWithStudent,
  createPastRun,
} from "../support/analyticsFactories.js";
import { requestJson } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

// Counts out of 20: each threshold exactly, and one step below it.
const boundaryCases = [
  [17, 16, "engaged"],
  [16, 16, "steady"],
  [17, 15, "steady"],
  [17, 10, "steady"],
  [17, 9, "quiet_attendee"],
  [12, 8, "steady"],
  [11, 8, "at_risk"],
  [12, 7, "at_risk"],
];

for (const [attendedCount, answeredCount, expectedSegment] of boundaryCases) {
  test(`${attendedCount} of 20 sessions and ${answeredCount} of 20 questions give segment ${expectedSegment}`, async (t) => {
    const { app } = await createTestApp(t);
    const { owner, classRecord, student } = await createClassWithStudent(app);
    const statuses = times(20, (index) =>
      index < attendedCount ? "present" : "absent",
    );
    const choices = times(20, (index) =>
      index < answeredCount ? CORRECT_CHOICE : null,
    );
    const [session] = await createAttendanceHistory(app, student, statuses);
    await createPastRun(app, classRecord, {
      session,
      questions: buildAnsweredQuestions(student, choices),
    });

    const { segmentCounts } = await requestJson(
      app,
      owner,
      `GET /classes/${classRecord.id}/analytics`,
    );

    assert.equal(segmentCounts[expectedSegment], 1);
  });
}
