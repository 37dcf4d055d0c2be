import {
  createAttendanceHistory,
  createClassWithStudent,
  createEarlyStudent,
  createPastSession,
  setPlan,
} from "../../server/test/support/analyticsFactories.js";
import {
  createAccount,
  createOwnedClass,
} from "../../server/test/support/factories.js";
import {
  fillField,
  getVisibleText,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import {
  openAnalyticsTab,
  seedBiologyClass,
  selectCustomRange,
} from "../support/analyticsActions.js";
import { expect, test } from "../support/fixtures.js";
import { captureLoadStates, captureScreen } from "../support/screenshots.js";

const LONG_CLASS_NAME =
  "Advanced Molecular and Cellular Biology for Health Sciences II";
const STUDENT_NAMES = [
  "Alexandria Wolfeschlegelsteinhausen de la Cruz y Fernández Ruiz",
  "Bao Nguyễn",
  "Chloé Martin",
  "Dmitri Volkov",
  "Elif Yılmaz",
  "Farid Haddad",
  "Grace Mensah",
];

async function captureAfterText(page, text, name) {
  await getVisibleText(page, text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `instructor-${name}`);
}

test("analytics of a term", async ({ app, openApp }) => {
  const { owner } = await seedBiologyClass(app);
  const page = await openApp("instructor", owner);
  await openAnalyticsTab(page);
  await pressButton(page, /^Class:/);
  await captureAfterText(page, "Class", "analytics-classes");
  await pressButton(page, /^Biology 101/, "radio");
  await pressButton(page, /^Date range:/);
  await captureAfterText(page, "Custom range", "analytics-ranges");
  await pressButton(page, "Custom range", "radio");
  await captureAfterText(page, "Show these dates", "analytics-custom-range");
  await pressButton(page, "Show these dates");
  await pressButton(page, /^Date range: .*–/);
  await pressButton(page, "All dates", "radio");
  await expect(
    page.getByRole("button", { name: "Date range: All dates" }),
  ).toBeVisible();
  await captureAfterText(page, "Avg. score", "analytics");
  await getVisibleText(page, "Gradebook").evaluate((element) =>
    element.scrollIntoView(),
  );
  await captureScreen(page, "instructor-analytics-exports");

  await pressButton(page, /^Insights/);
  await captureAfterText(page, "Missed the last 3 sessions", "insights");
  await getVisibleText(page, /^Top wrong answer/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, "instructor-insights-questions");
  await pressButton(page, "Back");

  await setAirplaneMode(page, true);
  await expect(getVisibleText(page, /Saved data only/).last()).toBeVisible();
  await captureAfterText(page, "All dates", "analytics-offline");
});

test("segment students and student history", async ({ app, openApp }) => {
  const { owner } = await seedBiologyClass(app);
  const page = await openApp("instructor", owner);
  await openAnalyticsTab(page);
  await pressButton(page, /At risk$/);
  await captureAfterText(page, /^Attendance below/, "segment-students");

  await page
    .getByRole("button", { name: /Participation/ })
    .first()
    .click();
  await captureAfterText(page, /^Attended \d+ of/, "student-history");
  await pressButton(page, "Activities", "radio");
  await captureAfterText(page, /\d answered$/, "student-history-activities");
  await pressButton(page, "Back");

  await pressButton(page, "All", "radio");
  await captureScreen(page, "instructor-segment-students-all");
  await fillField(page, "Search name or ID", "zzz");
  await captureAfterText(page, "No matches", "segment-students-no-results");
});

test("analytics with long names and a limited history", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord } = await createOwnedClass(app, {
    name: LONG_CLASS_NAME,
  });
  await setPlan(app, owner, "free");
  const students = await Promise.all(
    STUDENT_NAMES.map((name) => createEarlyStudent(app, classRecord, { name })),
  );
  for (const daysAgo of [400, 4, 3, 2, 1]) {
    const status = daysAgo > 3 ? "present" : "absent";
    await createPastSession(app, classRecord, {
      daysAgo,
      records: students.map((student) => [student, status]),
    });
  }
  const page = await openApp("instructor", owner);
  await openAnalyticsTab(page);
  await captureAfterText(page, "See all", "analytics-long-name");

  await pressButton(page, /^Insights/);
  await captureAfterText(page, "See all 7", "insights-long-name");
  await pressButton(page, "See all 7");
  await captureAfterText(page, "Grace Mensah", "absent-students");
  await pressButton(page, /Alexandria/);
  await captureAfterText(page, /^Attended 1 of/, "student-history-long-name");
});

test("analytics without classes", async ({ app, openApp }) => {
  const page = await openApp("instructor", await createAccount(app));
  await openAnalyticsTab(page);
  await captureAfterText(page, "See who needs help", "analytics-no-classes");
});

test("analytics with little or no history", async ({ app, openApp }) => {
  const { owner, student } = await createClassWithStudent(app);
  const page = await openApp("instructor", owner);
  await openAnalyticsTab(page);
  await captureAfterText(page, "No results yet", "analytics-empty");
  await selectCustomRange(page, { from: "2020-09-01", to: "2020-09-30" });
  await captureAfterText(
    page,
    "Nothing in these dates",
    "analytics-empty-range",
  );

  await createAttendanceHistory(app, student, ["present"]);
  await pressButton(page, "Show all dates");
  await captureAfterText(page, "Avg. score", "analytics-one-session");
  await pressButton(page, /^Insights/);
  await captureAfterText(page, /^Nobody missed/, "insights-empty");
});

const loadStateCases = [
  { name: "analytics", urlPattern: /\/analytics/, buttonNames: [] },
  { name: "insights", urlPattern: /\/insights/, buttonNames: [/^Insights/] },
  {
    name: "student-history",
    urlPattern: /\/students\/.*\/analytics/,
    buttonNames: [/^All students/, /Amara Diallo/],
  },
];

for (const { name, urlPattern, buttonNames } of loadStateCases) {
  test(`${name} load states`, async ({ app, openApp }) => {
    const { owner, student } = await createClassWithStudent(app);
    await createAttendanceHistory(app, student, ["present"]);
    const page = await openApp("instructor", owner);
    await captureLoadStates(page, `instructor-${name}`, {
      urlPattern,
      async openScreen() {
        await openAnalyticsTab(page);
        for (const buttonName of buttonNames) {
          await pressButton(page, buttonName);
        }
      },
    });
  });
}
