import { expect } from "@playwright/test";

/** Presses the control with accessible name `name`: an exact string or a RegExp. */
export function pressButton(page, name, role = "button") {
  return page.getByRole(role, { name, exact: true }).click();
}

export function fillField(page, label, text) {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .fill(text);
}

/** Ignores the screens below the top of the stack, which stay in the DOM. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Presses `buttonName` and answers the file picker with `file`: a path, or `{ name, mimeType, buffer }`. */
export async function pickFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

/** Cuts or restores the network. The bundle stays loadable, as on a phone, so `page.reload()` is an offline cold start. */
export async function setAirplaneMode(page, isEnabled) {
  const bundlePattern = `${new URL(page.url()).origin}/**`;
  if (isEnabled) {
    await page.route(bundlePattern, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  }
  await page.context().setOffline(isEnabled);
  // NetInfo listens to this event, which Chromium's emulation does not always dispatch.
  await page.evaluate(() =>
    navigator.connection.dispatchEvent(new Event("change")),
  );
}

/** Matches nothing while no toast is shown. */
export function getToast(page) {
  return page
    .getByTestId("toastAnimatedContainer")
    .locator('> :not([aria-hidden="true"])');
}

export function confirmDialog(page, label) {
  return pressButton(page.getByRole("alertdialog"), label);
}

export function expectText(page, text) {
  return expect(getVisibleText(page, text).first()).toBeVisible();
}
