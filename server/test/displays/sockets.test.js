import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createPairedDisplay,
  createUnpairedDisplay,
  postPairing,
} from "../support/displayFactories.js";
import { requestJson } from "../support/requests.js";
import {
  createLiveSession,
  endSession,
  postCurrentQr,
} from "../support/sessionFactories.js";
import { openSocket, waitForEvent } from "../support/sockets.js";
import { createTestApp } from "../support/testApp.js";

async function connectDisplay(t, app, { authToken }) {
  const socket = await openSocket(`${app.listeningOrigin}/display`, {
    displayToken: authToken,
  });
  t.after(() => socket.disconnect());
  return socket;
}

test("the display namespace refuses an account token", async (t) => {
  const { app } = await createTestApp(t);
  const { owner } = await createLiveSession(app);

  await assert.rejects(connectDisplay(t, app, owner), {
    message: "invalid_token",
  });
});

test("a socket that connected before pairing gets display:refresh for a check-in", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, session, student } = await createLiveSession(app);
  const display = await createUnpairedDisplay(app);
  const socket = await connectDisplay(t, app, display);
  await Promise.all([
    waitForEvent(socket, "display:refresh"),
    postPairing(app, owner, classRecord, display.pairingCode),
  ]);
  const refresh = waitForEvent(socket, "display:refresh");

  await postCurrentQr(app, { session, student });

  assert.deepEqual(await refresh, {});
});

test("unpairing disconnects the display's socket", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord } = await createLiveSession(app);
  const display = await createPairedDisplay(app, owner, classRecord);
  const disconnection = waitForEvent(
    await connectDisplay(t, app, display),
    "disconnect",
  );

  await requestJson(
    app,
    owner,
    `DELETE /classes/${classRecord.id}/displays/${display.id}`,
  );

  assert.equal(await disconnection, "io server disconnect");
});

test("the purge job disconnects the socket of an ended session's display", async (t) => {
  const { app } = await createTestApp(t);
  const { owner, classRecord, session } = await createLiveSession(app);
  const display = await createPairedDisplay(app, owner, classRecord);
  const disconnection = waitForEvent(
    await connectDisplay(t, app, display),
    "disconnect",
  );
  await endSession(app, session);

  await app.context.scheduler.runJob("purgeExpiredDisplays");

  assert.equal(await disconnection, "io server disconnect");
});
