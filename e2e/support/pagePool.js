// A file of the preview that runs no script. Opening it stops the app and gives access to its storage.
const STATIC_FILE_PATH = "/metadata.json";

export async function createPage(browser, contextOptions) {
  const context = await browser.newContext({
    reducedMotion: "reduce",
    // A page that Playwright serves in airplane mode does not count as a loopback page.
    permissions: ["local-network-access"],
    ...contextOptions,
  });
  return context.newPage();
}

/**
 * Keeps the app pages of one worker between tests, each in its own browser context.
 * A page keeps its compiled bundle, which makes the next start about four times faster.
 */
export function createPagePool(browser) {
  const idlePages = [];

  /** Resolves with a page on `origin` that runs no app and whose local storage holds only `storedValues`. */
  async function acquirePage(origin, storedValues) {
    const index = idlePages.findIndex(
      (page) => new URL(page.url()).origin === origin,
    );
    const page =
      index === -1 ? await createPage(browser) : idlePages.splice(index, 1)[0];
    await page.goto(origin + STATIC_FILE_PATH);
    await page.evaluate((values) => {
      localStorage.clear();
      Object.assign(localStorage, values);
    }, storedValues);
    return page;
  }

  /** Stops the app, and removes the listeners, routes and network emulation of the test. */
  async function releasePage(page) {
    page.removeAllListeners();
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.context().setOffline(false);
    await page.goto(new URL(STATIC_FILE_PATH, page.url()).href);
    idlePages.push(page);
  }

  return { acquirePage, releasePage };
}
