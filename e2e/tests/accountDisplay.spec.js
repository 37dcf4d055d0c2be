import { createLiveRun } from "../../server/test/support/runFactories.js";
import {
  createLiveSession,
  endSession,
  postCheckIn,
} from "../../server/test/support/sessionFactories.js";
import { openDisplay, openPairedDisplay } from "../support/accountActions.js";
import { fillField, getVisibleText, pressButton } from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import { captureQr } from "../support/qr.js";

function getQrImage(page) {
  return page.getByRole("img", { name: "Check-in QR code" });
}

async function openDisplaysScreen(openApp, owner) {
  const page = await openApp("instructor", owner);
  await pressButton(page, "Return to the live session");
  await pressButton(page, "Projector display");
  return page;
}

test("a display paired in the app shows a QR that checks a student in from a 1280 x 720 screenshot", async ({
  app,
  openApp,
  openPage,
}) => {
  const { owner, student } = await createLiveSession(app);
  const { page, pairingCode } = await openDisplay(openPage);
  const ownerPage = await openDisplaysScreen(openApp, owner);

  await fillField(ownerPage, "Pairing code", pairingCode);
  await pressButton(ownerPage, "Pair display");
  const { qrPayload } = await captureQr(page);
  await postCheckIn(app, student, { qrPayload });

  await expect(getVisibleText(page, "1 / 1")).toBeVisible({ timeout: 2000 });
});

test("unpairing in the app removes the QR from the display", async ({
  app,
  openApp,
  openPage,
}) => {
  const fixture = await createLiveSession(app);
  const page = await openPairedDisplay({ app, openPage }, fixture);
  const ownerPage = await openDisplaysScreen(openApp, fixture.owner);

  await pressButton(ownerPage, "Unpair Display 1");
  await pressButton(ownerPage, "Unpair");

  await expect(getQrImage(page)).toBeHidden();
});

test("the display stays paired after a reload", async ({ app, openPage }) => {
  const page = await openPairedDisplay(
    { app, openPage },
    await createLiveSession(app),
  );

  await page.reload();

  await expect(getQrImage(page)).toBeVisible();
});

test("the QR rotates by server time without the instructor's app", async ({
  app,
  openPage,
}) => {
  const fixture = await createLiveSession(app);
  const page = await openPairedDisplay({ app, openPage }, fixture);
  const firstSource = await getQrImage(page).getAttribute("src");

  app.context.clock.advanceSeconds(15);

  await expect(getQrImage(page)).not.toHaveAttribute("src", firstSource);
  const { qrPayload } = await captureQr(page);
  expect(
    (await postCheckIn(app, fixture.student, { qrPayload })).statusCode,
  ).toBe(201);
});

test("a disconnected display says so instead of showing a QR, until it reconnects", async ({
  app,
  openPage,
}) => {
  const page = await openPairedDisplay(
    { app, openPage },
    await createLiveSession(app),
  );

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "Disconnected")).toBeVisible();
  await expect(getQrImage(page)).toBeHidden();

  await page.context().setOffline(false);
  await expect(getQrImage(page)).toBeVisible();
});

test("after the session ends, a new pairing code needs a click on the display", async ({
  app,
  openPage,
}) => {
  const fixture = await createLiveSession(app);
  const page = await openPairedDisplay({ app, openPage }, fixture);

  await endSession(app, fixture.session);
  await expect(getVisibleText(page, "That's all for now")).toBeVisible();

  await pressButton(page, "New pairing code");
  await expect(getVisibleText(page, "Pair this display")).toBeVisible();
});

test("a revealed answer that contains markup appears as text", async ({
  app,
  openPage,
}) => {
  const text = "<b>bold</b> &amp; <i>italic</i>";
  const fixture = await createLiveRun(app, {
    questions: [{ type: "short_text", prompt: "Name two HTML elements." }],
  });
  const { client, student } = fixture;
  const page = await openPairedDisplay({ app, openPage }, fixture);
  await client.submitAnswer(student, await client.openQuestion(), { text });
  await client.closeQuestion();

  await client.revealQuestion();

  await expect(getVisibleText(page, text)).toBeVisible();
});
