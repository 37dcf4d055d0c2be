import { requestJson, sendRequest } from "./requests.js";

/** Resolves with `pairingCode` and the display token as `authToken`, so the result can send requests. */
export async function createUnpairedDisplay(app) {
  const { displayToken, pairingCode } = await requestJson(
    app,
    null,
    "POST /displays",
  );
  return { authToken: displayToken, pairingCode };
}

export function postPairing(app, staff, classRecord, pairingCode) {
  return sendRequest(app, staff, `POST /classes/${classRecord.id}/displays`, {
    pairingCode,
  });
}

export async function createPairedDisplay(app, staff, classRecord) {
  const display = await createUnpairedDisplay(app);
  const { id } = await requestJson(
    app,
    staff,
    `POST /classes/${classRecord.id}/displays`,
    { pairingCode: display.pairingCode },
  );
  return { ...display, id };
}

export function getDisplayState(app, display) {
  return requestJson(app, display, "GET /displays/state");
}
