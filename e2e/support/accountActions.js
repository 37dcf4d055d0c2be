import { parseResetCode } from "../../server/test/support/accountFactories.js";
import { postPairing } from "../../server/test/support/displayFactories.js";
import { fillField, pressButton } from "./actions.js";
import { expect } from "./fixtures.js";

export function openAccount(page, appName) {
  return pressButton(page, "Account", appName === "student" ? "tab" : "button");
}

export async function submitSignIn(page, email, password) {
  await fillField(page, "Email", email);
  await fillField(page, "Password", password);
  await pressButton(page, "Sign in");
}

export function getLatestResetCode(app) {
  return parseResetCode(app.context.mailer.messages.at(-1).text);
}

/** Opens the projector page at 1280 x 720 and resolves with it and its pairing code. */
export async function openDisplay(openPage) {
  const page = await openPage("/display", {
    viewport: { width: 1280, height: 720 },
  });
  const pairingCode = await page.getByText(/^[A-Z2-9]{6}$/).innerText();
  return { page, pairingCode };
}

export async function openPairedDisplay(
  { app, openPage },
  { owner, classRecord },
) {
  const { page, pairingCode } = await openDisplay(openPage);
  await postPairing(app, owner, classRecord, pairingCode);
  await expect(page.getByText("Pair this display")).toBeHidden();
  return page;
}
