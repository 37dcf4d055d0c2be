import assert from "node:assert/strict";
import { test } from "node:test";
import times from "lodash-es/times.js";
import { page } from "../../src/modules/reports/pdf/theme.js";
import {
  buildAnsweredQuestions,
  CORRECT_CHOICE,
  createAttendanceHistory,
  createClassWithStudent,
  createEarlyStudent,
  createPastRun,
  createPastSession,
  WRONG_CHOICE,
} from "../support/analyticsFactories.js";
import { extractPageTexts, extractTextBoxes } from "../support/pdfText.js";
import { requestJson } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

async function createFixture(t, classOverrides, studentOverrides) {
  const { app } = await createTestApp(t);
  const { owner, classRecord, student } = await createClassWithStudent(
    app,
    classOverrides,
    { externalId: "0041872", ...studentOverrides },
  );
  const session = await createPastSession(app, classRecord, {
    records: [[student, "late", 12]],
  });

  async function renderPdf(body) {
    const { url } = await requestJson(app, owner, "POST /reports", {
      classId: classRecord.id,
      ...body,
    });
    return (await app.inject(url)).rawPayload;
  }

  return {
    app,
    classRecord,
    student,
    renderPdf,
    sessionId: session.id,
    createRun: (options) =>
      createPastRun(app, classRecord, { session, ...options }),
    renderText: async (body) =>
      (await extractPageTexts(await renderPdf(body))).join("\n"),
  };
}

async function renderLongRoster(t) {
  const { app, classRecord, renderPdf } = await createFixture(t);
  await Promise.all(
    times(100, (index) =>
      createEarlyStudent(app, classRecord, { externalId: `S${1000 + index}` }),
    ),
  );
  return extractPageTexts(await renderPdf());
}

function isOverlapping(first, second) {
  const tolerance = 0.5;
  return (
    first.pageNumber === second.pageNumber &&
    Math.min(first.right, second.right) - Math.max(first.left, second.left) >
      tolerance &&
    Math.min(first.top, second.top) - Math.max(first.bottom, second.bottom) >
      tolerance
  );
}

test("a class report has each student's figures and segment", async (t) => {
  const { app, student, createRun, renderText } = await createFixture(t);
  await createAttendanceHistory(app, student, ["absent"]);
  await createRun({
    questions: buildAnsweredQuestions(student, [
      CORRECT_CHOICE,
      WRONG_CHOICE,
      null,
    ]),
  });

  assert.match(await renderText(), /0041872 Amara Diallo 50% 67% 33 At risk/);
});

test("a class report covers only its range", async (t) => {
  const { renderText } = await createFixture(t);

  const text = await renderText({
    range: { from: "2026-12-01", to: "2026-12-31" },
  });

  assert.match(text, /Dec 1, 2026 – Dec 31, 2026 · 1 student · 0 sessions/);
});

test("a session report has each check-in in the class's time zone", async (t) => {
  const { sessionId, renderText } = await createFixture(t, {
    timeZone: "Asia/Tokyo",
  });

  assert.match(
    await renderText({ sessionId }),
    /0041872 Amara Diallo Late 7:12 PM QR/,
  );
});

test("a session report has the distribution of each round", async (t) => {
  const { student, sessionId, createRun, renderText } = await createFixture(t);
  const [firstRound, secondRound] = buildAnsweredQuestions(student, [
    WRONG_CHOICE,
    CORRECT_CHOICE,
  ]);
  await createRun({
    questions: [
      firstRound,
      { ...secondRound, questionIndex: 0, roundNumber: 2 },
    ],
  });

  assert.match(
    await renderText({ sessionId }),
    /Round 1.*Ribosome 1 · 100%.*Round 2.*Mitochondrion \(correct\) 1 · 100%/s,
  );
});

test("a session report withholds an anonymous question with fewer than 5 answers", async (t) => {
  const { student, sessionId, createRun, renderText } = await createFixture(t);
  await createRun({
    kind: "poll",
    anonymous: true,
    questions: [{ type: "short_text", responses: [[student, "Too fast"]] }],
  });

  const text = await renderText({ sessionId });

  assert.match(text, /Too few to show anonymously/);
  assert.doesNotMatch(text, /Too fast/i);
});

test("the student table has one row per student across pages", async (t) => {
  const pageTexts = await renderLongRoster(t);

  assert.equal(new Set(pageTexts.join("\n").match(/^S1\d{3}/gm)).size, 100);
});

test("the student table repeats its header on every page", async (t) => {
  const pageTexts = await renderLongRoster(t);

  assert.deepEqual(
    pageTexts.map((text) => text.includes("Student ID Name")),
    [true, true, true, true],
  );
});

test("every page has its number and the page count", async (t) => {
  const pageTexts = await renderLongRoster(t);

  assert.deepEqual(
    pageTexts.map((text) => text.match(/Page (.*)/)[1]),
    ["1 of 4", "2 of 4", "3 of 4", "4 of 4"],
  );
});

for (const kind of ["class", "session"]) {
  test(`text of maximum length neither overlaps nor leaves the margins of a ${kind} report`, async (t) => {
    const longText = "W".repeat(200);
    const { student, sessionId, createRun, renderPdf } = await createFixture(
      t,
      { name: longText, term: longText },
      { name: longText, externalId: "M".repeat(254) },
    );
    const question = {
      prompt: "Wide words ".repeat(45),
      choices: times(8, () => longText),
      responses: [[student, WRONG_CHOICE]],
    };
    await createRun({ title: longText, questions: [question, question] });

    const boxes = await extractTextBoxes(
      await renderPdf(kind === "session" ? { sessionId } : {}),
    );

    const invalidBoxes = boxes.filter(
      (box, index) =>
        box.right > page.right + 0.5 ||
        box.bottom < 20 ||
        boxes.slice(0, index).some((other) => isOverlapping(box, other)),
    );
    assert.deepEqual(invalidBoxes, []);
  });
}
