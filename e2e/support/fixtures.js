import { test as baseTest, expect } from "@playwright/test";
import { clearDatabase } from "../../server/test/support/databases.js";
import { requestJson } from "../../server/test/support/requests.js";
import { startApiServer, startPreviewServer } from "./servers.js";

// Chromium logs every refused request and failed connection, which tests cause on purpose.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

async function getStoredValues(app, actor) {
  const values = [{ name: "dev:serverUrl", value: app.listeningOrigin }];
  if (!actor) return values;
  const account = await requestJson(app, actor, "GET /account");
  return [
    ...values,
    {
      name: "secure:credentials",
      value: JSON.stringify({ authToken: actor.authToken, account }),
    },
  ];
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

  /** The Fastify instance, for the server's test factories. Its database and clock are reset after each test. */
  async app({ servers }, provide) {
    const { app } = servers.api;
    await provide(app);
    await clearDatabase(app.context.database);
    app.context.clock.reset();
  },

  /** `openPage(url, contextOptions)` opens a page in its own browser context. A console error fails the test. */
  async openPage({ browser, app }, provide) {
    const contexts = [];
    const errorMessages = [];

    await provide(async (url, contextOptions) => {
      const context = await browser.newContext({
        baseURL: app.listeningOrigin,
        reducedMotion: "reduce",
        // A page that Playwright serves in airplane mode does not count as a loopback page.
        permissions: ["local-network-access"],
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => errorMessages.push(error.stack));
      page.on("console", (message) => {
        if (
          message.type() === "error" &&
          !NETWORK_LOG_PATTERN.test(message.text())
        ) {
          errorMessages.push(message.text());
        }
      });
      await page.goto(url);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errorMessages).toEqual([]);
  },

  /** `openApp(appName, actor)` cold-starts "instructor" or "student", signed in when `actor` has an `authToken`. */
  async openApp({ servers, app, openPage }, provide) {
    await provide(async (appName, actor) => {
      const origin = servers.previews[appName].listeningOrigin;
      const localStorage = await getStoredValues(app, actor);
      return openPage(origin, {
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
    });
  },
});

export { expect };
