import { defineConfig } from "@playwright/test";
import { launchOptions } from "./support/chromium.js";

// These set their own viewport, so one project runs them.
const PROJECTOR_TESTS = /projector page/;

export default defineConfig({
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  // The server runs as plain ES modules, without Playwright's transform.
  build: { external: ["**/server/**"] },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions,
  },
  projects: [
    { name: "tests", testDir: "tests" },
    { name: "benchmarks", testDir: "benchmarks", use: { reusesPages: false } },
    { name: "390", testDir: "screenshots" },
    {
      name: "320",
      grepInvert: PROJECTOR_TESTS,
      testDir: "screenshots",
      use: { viewport: { width: 320, height: 640 } },
    },
    {
      name: "430-large-text",
      grepInvert: PROJECTOR_TESTS,
      testDir: "screenshots",
      use: { viewport: { width: 430, height: 932 } },
    },
  ],
});
