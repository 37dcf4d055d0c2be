import Papa from "papaparse";
import {
  buildAnsweredQuestions,
  createAttendanceHistory,
  createClassWithStudent,
  createPastRun,
  createPastSession,
  setPlan,
  WRONG_CHOICE,
} from "../../server/test/support/analyticsFactories.js";
import { extractPageTexts } from "../../server/test/support/pdfText.js";
import { getVisibleText, pressButton } from "../support/actions.js";
import {
  openAnalyticsTab,
  openReports,
  receiveSharedFile,
  seedBiologyClass,
  selectCustomRange,
} from "../support/analyticsActions.js";
import { expect, test } from "../support/fixtures.js";

/** The class's only student attended the first of four sessions. */
async function openSmallClass({ app, openApp }, plan) {
  const { owner, classRecord, student } = await createClassWithStudent(app);
  await setPlan(app, owner, plan);
  const [session] = await createAttendanceHistory(app, student, [
    "present",
    "absent",
    "absent",
    "absent",
  ]);
  await createPastRun(app, classRecord, {
    session,
    questions: buildAnsweredQuestions(student, [WRONG_CHOICE]),
  });
  await createPastSession(app, classRecord, {
    daysAgo: 400,
    records: [[student, "present"]],
  });
  const page = await openApp("instructor", owner);
  await openAnalyticsTab(page);
  return page;
}

function getStat(page, name) {
  return page.getByRole("group", { name });
}

function readRates(page) {
  return Promise.all(
    [/^Attendance:/, /^Participation:/, /^Avg. score:/].map(async (name) => {
      const label = await getStat(page, name).getAttribute("aria-label");
      return label.split(": ")[1];
    }),
  );
}

function formatCsvRates(row) {
  const formatCell = (cell, unit) =>
    cell === "" ? "–" : `${Math.round(cell)}${unit}`;
  return [
    formatCell(row.Attendance, "%"),
    formatCell(row.Participation, "%"),
    formatCell(row["Average score"], ""),
  ];
}

async function readPdfText({ bytes }) {
  return (await extractPageTexts(bytes)).join(" ").replace(/\s+/g, " ");
}

test("acceptance 10: Export PDF on the free plan opens the PDF after buying Associate Professor", async ({
  app,
  openApp,
}) => {
  const page = await openSmallClass({ app, openApp }, "free");

  await pressButton(page, "Export PDF");
  await expect(getVisibleText(page, "Unlock PDF reports")).toBeVisible();
  await expect(
    page.getByRole("radio", { name: /^Associate Professor/ }),
  ).toBeChecked();
  const file = await receiveSharedFile(page, "Continue");

  expect(file.name).toMatch(/^Biology-101-report-[\d-]{10}\.pdf$/);
  expect(await readPdfText(file)).toContain("Amara Diallo 25% 100% 0 At risk");
});

test("the screen, the PDF and the CSV show the same figures for the seeded class", async ({
  app,
  openApp,
}) => {
  const { owner } = await seedBiologyClass(app);
  const page = await openApp("instructor", owner);
  await openAnalyticsTab(page);
  await pressButton(page, /^Class:/);
  await pressButton(page, /^Biology 101/, "radio");
  await expect(
    page.getByRole("button", { name: "Class: Biology 101" }),
  ).toBeVisible();

  const [attendance, participation, score] = await readRates(page);
  const pdfText = await readPdfText(
    await receiveSharedFile(page, "Export PDF"),
  );
  await pressButton(page, "Gradebook");
  const csvFile = await receiveSharedFile(page, "Export CSV");
  const csvRows = Papa.parse(csvFile.bytes.toString(), { header: true }).data;
  await pressButton(page, "Back");
  await pressButton(page, /^All students/);
  await pressButton(page, new RegExp(csvRows[0]["Student ID"]));

  expect(pdfText).toMatch(
    new RegExp(
      `${attendance} ?Attendance .* ${participation} ?Participation .* ${score} ?Average score`,
    ),
  );
  expect(await readRates(page)).toEqual(formatCsvRates(csvRows[0]));
  expect(csvRows).toHaveLength(240);
  const csvLines = csvRows.map((row) =>
    [row["Student ID"], row.Name, ...formatCsvRates(row)].join(" "),
  );
  expect(csvLines.filter((line) => !pdfText.includes(`${line} `))).toEqual([]);
});

test("a segment leads to a student's history and the reason for the segment", async ({
  app,
  openApp,
}) => {
  const page = await openSmallClass({ app, openApp }, "free");

  await pressButton(page, "1 At risk");
  await pressButton(page, /Amara Diallo/);

  await expect(
    getVisibleText(page, "Attendance is 25%, below 60%."),
  ).toBeVisible();
});

test("tapping a point of the chart leads to its session", async ({
  app,
  openApp,
}) => {
  const page = await openSmallClass({ app, openApp }, "free");

  await page
    .getByRole("img", { name: /^Attendance chart/ })
    .click({ position: { x: 70, y: 40 } });
  await pressButton(page, /100% 1 of 1 See results/);

  await expect(
    page.getByRole("heading", { name: "Session results" }),
  ).toBeVisible();
  await expect(getStat(page, "Attendance: 100%")).toBeVisible();
});

test("a missed question in Insights leads to its run's results", async ({
  app,
  openApp,
}) => {
  const page = await openSmallClass({ app, openApp }, "free");

  await pressButton(page, /1 student missed the last 3 sessions/);
  await pressButton(page, /Ribosome Top wrong answer/);

  await expect(
    page.getByRole("heading", { name: "Cell structure" }),
  ).toBeVisible();
});

test("declining the history upgrade returns to the previous range", async ({
  app,
  openApp,
}) => {
  const page = await openSmallClass({ app, openApp }, "associate");
  await pressButton(page, /^Date range:/);
  await pressButton(page, "Last 7 days", "radio");

  await selectCustomRange(page, { from: "2020-09-01", to: "2020-12-18" });
  await pressButton(page, "Not now");

  await expect(
    page.getByRole("button", { name: "Date range: Last 7 days" }),
  ).toBeVisible();
  await expect(getStat(page, "Attendance: 25%")).toBeVisible();
});

test("buying Professor shows the history before the last 12 months", async ({
  app,
  openApp,
}) => {
  const page = await openSmallClass({ app, openApp }, "associate");

  await pressButton(page, "See all");
  await pressButton(page, "Continue");

  await expect(getStat(page, "Attendance: 40%")).toBeVisible();
});

test("a session report is stored under Reports until it is deleted", async ({
  app,
  openApp,
}) => {
  const page = await openSmallClass({ app, openApp }, "associate");
  await pressButton(page, /See results/);
  const exportedFile = await receiveSharedFile(page, "Export PDF");
  await pressButton(page, "Back");
  await openReports(page);

  expect(await receiveSharedFile(page, /^Session report/)).toEqual(
    exportedFile,
  );

  await pressButton(page, /^Delete Session report/);
  await pressButton(page, "Delete");
  await expect(getVisibleText(page, "No reports yet")).toBeVisible();
});
