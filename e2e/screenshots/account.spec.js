import { getVisibleText, pressButton } from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";
import { captureScreen } from "../support/screenshots.js";

test("sign-in with validation errors", async ({ openApp }) => {
  const page = await openApp("instructor");
  await pressButton(page, "Sign in");
  await expect(getVisibleText(page, "Enter your email")).toBeVisible();
  await captureScreen(page, "instructor-sign-in-invalid");
});
