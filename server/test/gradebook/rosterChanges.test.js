import assert from "node:assert/strict";
import { test } from "node:test";
import { createPastRun } from "../support/analyticsFactories.js";
import { requestJson } from "../support/requests.js";
import { createPendingAccount } from "../support/sessionFactories.js";
import { createGradebookFixture } from "./gradebookFixture.js";

async function exportCanvasIds({ exportRows }, studentName) {
  const row = (await exportRows("layout=canvas")).find(
    ({ Student }) => Student === studentName,
  );
  return { canvasId: row.ID, sisUserId: row["SIS User ID"] };
}

test("an ID typed by a student is never exported as a Canvas ID", async (t) => {
  const fixture = await createGradebookFixture(t, { externalIdType: "canvas" });
  const { app, owner, classRecord } = fixture;
  const { requestId } = await createPendingAccount(app, classRecord, {
    displayName: "Bao Nguyen",
  });

  await requestJson(
    app,
    owner,
    `POST /classes/${classRecord.id}/enrollment-requests/${requestId}/approve`,
    { externalId: "20231" },
  );

  assert.deepEqual(await exportCanvasIds(fixture, "Bao Nguyen"), {
    canvasId: "",
    sisUserId: "20231",
  });
});

test("Canvas IDs imported into a non-empty roster are exported as Canvas IDs", async (t) => {
  const fixture = await createGradebookFixture(t);
  const { app, owner, classRecord } = fixture;
  const rows = [{ lineNumber: 2, externalId: "70311", name: "Bao Nguyen" }];

  await requestJson(
    app,
    owner,
    `POST /classes/${classRecord.id}/roster/commit`,
    { rows, hasCanvasIds: true },
  );

  assert.deepEqual(await exportCanvasIds(fixture, "Bao Nguyen"), {
    canvasId: "70311",
    sisUserId: "",
  });
});

test("missedQuiz zero leaves a quiz blank that ran while the student was removed", async (t) => {
  const { app, owner, classRecord, student, exportRows } =
    await createGradebookFixture(t);
  const studentPath = `/classes/${classRecord.id}/students/${student.id}`;
  await requestJson(app, owner, `DELETE ${studentPath}`);
  app.context.clock.advanceDays(3);
  await createPastRun(app, classRecord, { title: "Quiz", questions: [{}] });
  await requestJson(app, owner, `POST ${studentPath}/restore`);

  const [row] = await exportRows("layout=moodle&missedQuiz=zero");

  assert.equal(row["Quiz 2027-01-13"], "");
});
