import {
  createAccount,
  createAssistant,
  createClass,
  createOwnedClass,
} from "../../server/test/support/factories.js";
import {
  createLiveSession,
  endSession,
  getHistory,
  getRecord,
  postEdit,
} from "../../server/test/support/sessionFactories.js";
import {
  getToast,
  getVisibleText,
  pressButton,
  setAirplaneMode,
} from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import { captureQr } from "../support/qr.js";
import {
  getCounter,
  getStudentRow,
  markStudent,
  openLiveSession,
  openNewestResults,
} from "../support/sessions.js";

async function excuseStudentOffline({ app, openApp }) {
  const fixture = await createLiveSession(app);
  await endSession(app, fixture.session);
  const page = await openApp("instructor", fixture.owner);
  await openNewestResults(page);
  await expect(getStudentRow(page, "Amara Diallo")).toContainText("Absent");
  await setAirplaneMode(page, true);
  await markStudent(page, "Amara Diallo", "Excused");
  await expect(getStudentRow(page, "Amara Diallo")).toContainText("Unsent");
  return { page, fixture };
}

test("the QR shows within 3 taps of a cold start with several classes", async ({
  app,
  openApp,
}) => {
  const { owner } = await createOwnedClass(app);
  await createClass(app, owner, { name: "Genetics" });
  const page = await openApp("instructor", owner);

  await pressButton(page, "Start a session");
  await pressButton(page, /^Genetics/, "radio");
  await pressButton(page, "Start session");

  expect((await captureQr(page)).qrPayload).toMatch(/^[\da-f-]{36}\.\d+\./);
});

test("the scanner shows within 1 tap of a cold start", async ({
  app,
  openApp,
}) => {
  const page = await openApp("student", await createAccount(app));

  await pressButton(page, "Scan");

  await expect(
    getVisibleText(page, "Point at the code on the screen"),
  ).toBeVisible();
});

test("an assistant's manual mark raises the owner's counter", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord } = await createLiveSession(app);
  const ownerPage = await openLiveSession(openApp, owner);
  const assistantPage = await openLiveSession(
    openApp,
    await createAssistant(app, classRecord),
  );

  await pressButton(assistantPage, "See all");
  await pressButton(assistantPage, "Mark present: Amara Diallo");

  await expect(getCounter(ownerPage, 1, 1)).toBeVisible();
});

test("an offline edit survives an app restart and reaches the server once", async ({
  app,
  openApp,
}) => {
  const { page, fixture } = await excuseStudentOffline({ app, openApp });

  await page.reload();
  await openNewestResults(page);
  await expect(getStudentRow(page, "Amara Diallo")).toContainText(
    /Excused.*Unsent/,
  );
  await setAirplaneMode(page, false);

  await expect(getStudentRow(page, "Amara Diallo")).toContainText(/Excused$/);
  expect((await getHistory(app, fixture)).edits).toMatchObject([
    { oldStatus: "absent", newStatus: "excused" },
  ]);
});

test("an offline edit that conflicts is applied after Use mine", async ({
  app,
  openApp,
}) => {
  const { page, fixture } = await excuseStudentOffline({ app, openApp });
  await postEdit(
    app,
    { ...fixture, author: await createAssistant(app, fixture.classRecord) },
    { status: "late" },
  );
  await setAirplaneMode(page, false);
  await pressButton(getToast(page), "Review");
  await expect(getVisibleText(page, "Jonas Weber")).toBeVisible();

  await pressButton(page, "Use mine");

  await expect
    .poll(() => getRecord(app, fixture))
    .toMatchObject({ status: "excused" });
});
