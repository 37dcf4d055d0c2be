import {
  createClassWithStudent,
  createPastSession,
} from "../../server/test/support/analyticsFactories.js";
import {
  createClass,
  createOwnedClass,
} from "../../server/test/support/factories.js";
import { requestJson } from "../../server/test/support/requests.js";
import { getVisibleText, pressButton } from "../support/actions.js";
import {
  openAnalyticsTab,
  openReports,
  seedBiologyClass,
} from "../support/analyticsActions.js";
import { expect, test } from "../support/fixtures.js";
import { captureLoadStates, captureScreen } from "../support/screenshots.js";

async function openGradebookExport(page) {
  await pressButton(page, /^Biology 101/);
  await pressButton(page, "More actions");
  await pressButton(page, /^Export gradebook/);
}

test("reports", async ({ app, openApp }) => {
  const { owner, classRecord } = await createOwnedClass(app);
  const longClass = await createClass(app, owner, {
    name: "Introduction to Population Genetics and Evolutionary Ecology",
  });
  const session = await createPastSession(app, classRecord);
  const page = await openApp("instructor", owner);
  await openReports(page);
  await expect(getVisibleText(page, "No reports yet")).toBeVisible();
  await captureScreen(page, "instructor-reports-empty");
  await pressButton(page, "Open Analytics");
  await expect(
    page.getByRole("tab", { name: "Analytics", selected: true }),
  ).toBeVisible();

  await requestJson(app, owner, "POST /reports", {
    classId: classRecord.id,
    sessionId: session.id,
  });
  await requestJson(app, owner, "POST /reports", {
    classId: longClass.id,
    range: { from: "2025-09-01" },
  });
  await openReports(page);
  await expect(getVisibleText(page, "Class report")).toBeVisible();
  await captureScreen(page, "instructor-reports");
  await pressButton(page, /^Delete Session report/);
  await expect(getVisibleText(page, "Delete this report?")).toBeVisible();
  await captureScreen(page, "instructor-reports-delete");
});

test("PDF export progress and failure", async ({ app, openApp }) => {
  const { owner, classRecord, student } = await createClassWithStudent(app);
  await createPastSession(app, classRecord, {
    records: [[student, "present"]],
  });
  const page = await openApp("instructor", owner);
  const downloadRoute = new Promise((resolve) =>
    page.route(/\/reports\/.*\/file/, resolve),
  );
  await openAnalyticsTab(page);

  await pressButton(page, "Export PDF");
  const route = await downloadRoute;
  await captureScreen(page, "instructor-pdf-export-progress");
  await route.abort();
  await expect(page.getByRole("button", { name: "Retry" })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, "instructor-pdf-export-failed", { hasToast: true });
});

test("gradebook export", async ({ app, openApp }) => {
  const { owner } = await seedBiologyClass(app);
  const page = await openApp("instructor", owner);
  await openGradebookExport(page);
  await expect(getVisibleText(page, "Export CSV")).toBeVisible();
  await captureScreen(page, "instructor-gradebook");
  await pressButton(page, /^Count a missed quiz/, "switch");
  await pressButton(page, /^Blackboard/, "radio");
  await captureScreen(page, "instructor-gradebook-warning");
});

test("gradebook export without grades, and its load states", async ({
  app,
  openApp,
}) => {
  const { owner } = await createOwnedClass(app);
  const page = await openApp("instructor", owner);
  await openGradebookExport(page);
  await expect(getVisibleText(page, "Nothing to export yet")).toBeVisible();
  await captureScreen(page, "instructor-gradebook-empty");
  await captureLoadStates(page, "instructor-gradebook", {
    urlPattern: /\/gradebook/,
    openScreen: () => openGradebookExport(page),
  });
});

test("reports load states", async ({ app, openApp }) => {
  const { owner } = await createOwnedClass(app);
  const page = await openApp("instructor", owner);
  await captureLoadStates(page, "instructor-reports", {
    urlPattern: /\/reports/,
    openScreen: () => openReports(page),
  });
});
