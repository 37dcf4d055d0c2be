import { test as baseTest, expect } from "@playwright/test";
import { clearDatabase } from "../../server/test/support/databases.js";
import { requestJson } from "../../server/test/support/requests.js";
import { createPage, createPagePool } from "./pagePool.js";
import { startApiServer, startPreviewServer } from "./servers.js";

// Chromium logs every refused request and failed connection, which tests cause on purpose.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

function collectErrors(page, errorMessages) {
  page.on("pageerror", (error) => errorMessages.push(error.stack));
  page.on("console", (message) => {
    if (
      message.type() === "error" &&
      !NETWORK_LOG_PATTERN.test(message.text())
    ) {
      errorMessages.push(message.text());
    }
  });
}

async function getStoredValues(app, actor) {
  const values = { "dev:serverUrl": app.listeningOrigin };
  if (!actor) return values;
  const account = await requestJson(app, actor, "GET /account");
  return {
    ...values,
    "secure:credentials": JSON.stringify({
      authToken: actor.authToken,
      account,
    }),
  };
}

export const test = baseTest.extend({
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const [api, instructor, student] = await Promise.all([
        startApiServer(),
        startPreviewServer("instructor"),
        startPreviewServer("student"),
      ]);
      await provide({ api, previews: { instructor, student } });
      await Promise.all([api.stop(), instructor.close(), student.close()]);
    },
    { scope: "worker" },
  ],

  reusesPages: [true, { option: true }],

  pagePool: [
    ({ browser }, provide) => provide(createPagePool(browser)),
    { scope: "worker" },
  ],

  /** The Fastify instance, for the server's test factories. Its database and clock are reset after each test. */
  async app({ servers }, provide) {
    const { app } = servers.api;
    await provide(app);
    await clearDatabase(app.context.database);
    app.context.clock.reset();
  },

  /** The console errors of the test's pages. Any entry fails the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async errorMessages({}, provide) {
    const errorMessages = [];
    await provide(errorMessages);
    expect(errorMessages).toEqual([]);
  },

  /** `openPage(url, contextOptions)` opens a page of the server in a new browser context. */
  async openPage({ browser, app, errorMessages }, provide) {
    const pages = [];
    await provide(async (url, contextOptions) => {
      const page = await createPage(browser, {
        baseURL: app.listeningOrigin,
        ...contextOptions,
      });
      pages.push(page);
      collectErrors(page, errorMessages);
      await page.goto(url);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },

  /** `openApp(appName, actor)` cold-starts "instructor" or "student", signed in when `actor` has an `authToken`. */
  async openApp(
    { servers, app, pagePool, reusesPages, errorMessages },
    provide,
  ) {
    const pages = [];
    await provide(async (appName, actor) => {
      const origin = servers.previews[appName].listeningOrigin;
      const page = await pagePool.acquirePage(
        origin,
        await getStoredValues(app, actor),
      );
      pages.push(page);
      collectErrors(page, errorMessages);
      await page.goto(origin);
      return page;
    });
    await Promise.all(
      pages.map((page) =>
        reusesPages ? pagePool.releasePage(page) : page.context().close(),
      ),
    );
  },
});

export { expect };
