import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildAnsweredQuestions,
  CORRECT_CHOICE,
  createAttendanceHistory,
  createPastRun,
} from "../support/analyticsFactories.js";
import { createGradebookFixture } from "./gradebookFixture.js";

const EXPECTED_LINES_BY_LAYOUT = {
  spreadsheet: [
    "\uFEFFStudent ID,Name,Email,Attendance,Participation,Average score,Cell structure 2027-01-09,Present,Late,Absent,Excused,2027-01-09T05:00:00-05:00,2027-01-10T05:00:00-05:00",
    '0041872,"Diallo, Amara",amara@example.edu,50,66.67,66.67,66.67,0,1,1,0,late,absent',
  ],
  canvas: [
    "Student,ID,SIS User ID,SIS Login ID,Section,Attendance,Cell structure 2027-01-09",
    "Points Possible,,,,,100,100",
    '"Diallo, Amara",,0041872,adiallo,,50,66.67',
  ],
  moodle: [
    "ID number,Email address,Attendance,Cell structure 2027-01-09",
    "0041872,amara@example.edu,50,66.67",
  ],
  blackboard: [
    '"Last Name","First Name","Username","Attendance","Cell structure 2027-01-09"',
    '"Diallo, Amara","","adiallo","50","66.67"',
  ],
  brightspace: [
    "OrgDefinedId,Attendance Points Grade,Cell structure 2027-01-09 Points Grade,End-of-Line Indicator",
    "#0041872,50,66.67,#",
  ],
};

for (const [layout, expectedLines] of Object.entries(
  EXPECTED_LINES_BY_LAYOUT,
)) {
  test(`layout ${layout} has its documented columns`, async (t) => {
    const { app, classRecord, student, exportLines } =
      await createGradebookFixture(t, { timeZone: "America/New_York" });
    const [session] = await createAttendanceHistory(app, student, [
      "late",
      "absent",
    ]);
    await createPastRun(app, classRecord, {
      session,
      questions: buildAnsweredQuestions(student, [
        CORRECT_CHOICE,
        CORRECT_CHOICE,
        null,
      ]),
    });

    assert.deepEqual(await exportLines(`layout=${layout}`), expectedLines);
  });
}

for (const [externalIdType, student, expectedIds] of [
  ["canvas", { hasCanvasId: true }, ["0041872", ""]],
  ["email", { externalId: "amara@example.edu" }, ["", ""]],
]) {
  test(`layout canvas fills ID and SIS User ID for ID type ${externalIdType}`, async (t) => {
    const { exportRows } = await createGradebookFixture(
      t,
      { externalIdType },
      student,
    );

    const [, row] = await exportRows("layout=canvas");

    assert.deepEqual([row.ID, row["SIS User ID"]], expectedIds);
  });
}

test("layout canvas rewrites a title that Canvas would drop", async (t) => {
  const { app, classRecord, exportLines } = await createGradebookFixture(t);
  await createPastRun(app, classRecord, {
    title: "Final Score review",
    questions: [{}],
  });

  const [header] = await exportLines("layout=canvas");

  assert.match(header, /,Final-Score review 2027-01-10$/);
});

test("layout moodle puts an email ID in Email address only", async (t) => {
  const { exportLines } = await createGradebookFixture(
    t,
    { externalIdType: "email" },
    { externalId: "amara@example.edu", email: null },
  );

  const [, line] = await exportLines("layout=moodle");

  assert.equal(line, ",amara@example.edu,");
});

test("runs with the same title and date get distinct columns", async (t) => {
  const { app, classRecord, exportLines } = await createGradebookFixture(t);
  await createPastRun(app, classRecord, { title: "Quiz", questions: [{}] });
  await createPastRun(app, classRecord, { title: "Quiz", questions: [{}] });

  const [header] = await exportLines("layout=moodle");

  assert.match(header, /,Quiz 2027-01-10,Quiz 2027-01-10 \(2\)$/);
});

for (const name of ["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\n2"]) {
  test(`the name ${JSON.stringify(name)} is not exported as a formula`, async (t) => {
    const { exportRows } = await createGradebookFixture(t, {}, { name });

    const [row] = await exportRows();

    assert.equal(row.Name, `'${name}`);
  });
}

test("a quiz title is not exported as a formula", async (t) => {
  const { app, classRecord, exportLines } = await createGradebookFixture(t);
  await createPastRun(app, classRecord, { title: "=1+1", questions: [{}] });

  const [header] = await exportLines("layout=moodle");

  assert.match(header, /,"'=1\+1 2027-01-10"$/);
});
