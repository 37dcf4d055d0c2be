import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import {
  expectText,
  getToast,
  getVisibleText,
  setAirplaneMode,
} from "./actions.js";
import { expect, test } from "./fixtures.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../screenshots");

// These rules check keyboard scrolling and the markup that react-native-web gives a Modal; phones have neither.
const BROWSER_ONLY_RULES = ["scrollable-region-focusable", "aria-dialog-name"];

async function expectNoSeriousViolations(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, "")} ${nodes[0].failureSummary}`,
    );
  expect.soft(descriptions, `axe-core violations in ${name}`).toEqual([]);
}

const LARGE_TEXT_PROJECT = "430-large-text";

/** Runs in the page. Approximates a phone's 200% text setting, with the size cap of the `Text` component. */
function doubleTextSize() {
  const elements = [
    ...document.querySelectorAll('[dir="auto"], input, textarea'),
  ].filter(
    (element) =>
      !element.dataset.scaled &&
      !element.closest(
        '[role="tablist"], [role="tablist"] + *, [role="img"], [role="timer"]',
      ),
  );
  for (const element of elements) {
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    element.dataset.scaled = "true";
    element.style.fontSize = `${Math.max(fontSize, Math.min(36, 2 * fontSize))}px`;
    element.style.lineHeight = "1.25";
  }
}

/**
 * Checks the page with axe-core and saves `screenshots/<project>/<name>.png`.
 * Unless `hasToast` is set, it first waits for a toast to expire, because one covers the top of the screen.
 */
export async function captureScreen(page, name, { hasToast = false } = {}) {
  if (!hasToast) await expect(getToast(page)).toHaveCount(0);
  const projectName = test.info().project.name;
  if (projectName === LARGE_TEXT_PROJECT) await page.evaluate(doubleTextSize);
  await expectNoSeriousViolations(page, name);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, projectName, `${name}.png`),
  });
}

/** Captures the screen once `text` is visible. */
export async function captureWithText(page, name, text, options) {
  await expectText(page, text);
  await captureScreen(page, name, options);
}

async function restartWithoutCache(page) {
  await page.evaluate(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) =>
      key.includes(":query-"),
    );
    cacheKeys.forEach((key) => localStorage.removeItem(key));
    // A response in flight must not refill the cache before the reload.
    Storage.prototype.setItem = () => {};
  });
  await page.goto(new URL(page.url()).origin);
}

/**
 * Captures the loading, error and uncached offline states of the screen that loads `urlPattern`.
 * `openScreen()` navigates there from a cold start. The page is left offline.
 */
export async function captureLoadStates(
  page,
  name,
  { urlPattern, openScreen },
) {
  let failRequests;
  const failure = new Promise((resolve) => {
    failRequests = resolve;
  });
  await page.route(urlPattern, async (route) => {
    await failure;
    await route.fulfill({
      status: 500,
      json: { code: "internal_error", message: "Scripted failure." },
    });
  });

  await restartWithoutCache(page);
  await openScreen?.();
  await expect(
    page.getByRole("progressbar", { name: "Loading" }).first(),
  ).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  await expect(
    getVisibleText(page, "Couldn't load this").first(),
  ).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await setAirplaneMode(page, true);
  await expect(getVisibleText(page, "You're offline").first()).toBeVisible();
  await captureScreen(page, `${name}-offline-uncached`);
}
