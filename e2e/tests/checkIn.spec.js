import {
  createAccount,
  createOwnedClass,
  createStudent,
} from "../../server/test/support/factories.js";
import {
  createLiveSession,
  postCurrentQr,
} from "../../server/test/support/sessionFactories.js";
import {
  fillField,
  getVisibleText,
  pickFile,
  pressButton,
} from "../support/actions.js";
import { getRosterPath } from "../support/classes.js";
import { expect, test } from "../support/fixtures.js";
import { captureQr, scanQr } from "../support/qr.js";
import {
  confirmEndSession,
  getCounter,
  getStudentRow,
  openLiveSession,
  openScanner,
} from "../support/sessions.js";

async function openBothApps({ app, openApp }, settings = { mode: "in_class" }) {
  const { owner, student } = await createLiveSession(app, settings);
  const [instructorPage, studentPage] = await Promise.all([
    openLiveSession(openApp, owner),
    openScanner(openApp, student),
  ]);
  await expect(getCounter(instructorPage, 0, 1)).toBeVisible();
  return { instructorPage, studentPage };
}

test("acceptance 3: a scan raises the counter within 2 s, with status present", async ({
  app,
  openApp,
}) => {
  const { instructorPage, studentPage } = await openBothApps({ app, openApp });

  await scanQr(studentPage, await captureQr(instructorPage));

  await expect(getCounter(instructorPage, 1, 1)).toBeVisible({ timeout: 2000 });
  await expect(getStudentRow(instructorPage, "Amara Diallo")).toContainText(
    "Present",
  );
});

test("acceptance 4: a second scan shows Already checked in and leaves the counter", async ({
  app,
  openApp,
}) => {
  const { instructorPage, studentPage } = await openBothApps({ app, openApp });
  await scanQr(studentPage, await captureQr(instructorPage));
  await pressButton(studentPage, "Done");
  await pressButton(studentPage, "Scan");

  await scanQr(studentPage, await captureQr(instructorPage));

  await expect(getVisibleText(studentPage, "Already checked in")).toBeVisible();
  await expect(getCounter(instructorPage, 1, 1)).toBeVisible();
});

test("acceptance 5: a QR scanned 40 s after its capture is refused as expired", async ({
  app,
  openApp,
}) => {
  const { instructorPage, studentPage } = await openBothApps({ app, openApp });
  const qr = await captureQr(instructorPage);
  app.context.clock.advanceSeconds(40);

  await scanQr(studentPage, qr);

  await expect(studentPage.getByRole("alert")).toContainText(
    "That code has expired",
  );
});

test("acceptance 6: a check-in at minute 12 with threshold 10 is late", async ({
  app,
  openApp,
}) => {
  const { owner, student } = await createLiveSession(app, { lateAfterMin: 10 });
  app.context.clock.advanceSeconds(12 * 60);
  const studentPage = await openScanner(openApp, student);

  await scanQr(
    studentPage,
    await captureQr(await openLiveSession(openApp, owner)),
  );

  await expect(
    studentPage.getByRole("heading", { name: "Checked in" }),
  ).toBeVisible();
  await expect(getVisibleText(studentPage, "Late")).toBeVisible();
});

test("acceptance 7: ending a session shows the 5 students without a check-in as absent", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord, session, student } = await createLiveSession(app);
  const absentNames = [
    "Bao Nguyễn",
    "Chloé Martin",
    "Dmitri Volkov",
    "Elif Yılmaz",
    "Farid Haddad",
  ];
  for (const name of absentNames) {
    await createStudent(app, classRecord, { name });
  }
  await postCurrentQr(app, { session, student });
  const page = await openLiveSession(openApp, owner);

  await confirmEndSession(page);

  await expect(page.getByRole("button", { name: /Absent$/ })).toContainText(
    absentNames,
  );
});

test("a student checks in with the code of an online session", async ({
  app,
  openApp,
}) => {
  const { instructorPage, studentPage } = await openBothApps(
    { app, openApp },
    { mode: "online" },
  );
  await pressButton(studentPage, "Type the 6-digit code");

  await fillField(
    studentPage,
    "6-digit code",
    await instructorPage.getByText(/^\d{3} \d{3}$/).innerText(),
  );

  await expect(getStudentRow(instructorPage, "Amara Diallo")).toContainText(
    "Code",
  );
});

test("attendance runs from a roster import to the results through both apps", async ({
  app,
  openApp,
}) => {
  const { owner, classRecord } = await createOwnedClass(app);
  const instructorPage = await openApp("instructor", owner);
  const studentPage = await openApp(
    "student",
    await createAccount(app, { displayName: "Tuva Brännström" }),
  );

  await pressButton(instructorPage, /^Biology 101/);
  await pressButton(instructorPage, "Import roster");
  await pickFile(
    instructorPage,
    "Choose file",
    getRosterPath("canvas_gradebook.csv"),
  );
  await pressButton(instructorPage, "Import 5 students");
  await pressButton(instructorPage, "Start session");

  await pressButton(studentPage, "Enter class code");
  await fillField(studentPage, "Class code", classRecord.joinCode);
  await fillField(studentPage, "Student ID", "00418533");
  await pressButton(studentPage, "Join class");
  await expect(
    getVisibleText(studentPage, "You're in Biology 101"),
  ).toBeVisible();
  await pressButton(studentPage, "Back");

  await pressButton(instructorPage, "Start session");
  await pressButton(studentPage, /^Check in/);
  await scanQr(studentPage, await captureQr(instructorPage));
  await expect(getCounter(instructorPage, 1, 5)).toBeVisible({ timeout: 2000 });

  await confirmEndSession(instructorPage);
  await expect(
    getVisibleText(instructorPage, "1 present · 4 absent"),
  ).toBeVisible();
  await expect(getStudentRow(instructorPage, "Brännström, Tuva")).toContainText(
    "Present",
  );
});
