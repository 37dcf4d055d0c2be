import { buildApp } from "../../server/src/app.js";
import { loadConfig } from "../../server/src/config.js";
import { systemClock } from "../../server/src/lib/time.js";
import { consoleMailer } from "./consoleMailer.js";
import { createFakeReceiptVerifier } from "./fakeReceiptVerifier.js";

const DEFAULT_SETTINGS = {
  SIGNING_SECRET: "development-signing-secret-not-for-production",
  LOG_LEVEL: "warn",
};

/** Builds the server with the development stand-ins. `overrides` replaces arguments of `buildApp`. */
export function buildDevApp(settings, overrides) {
  const clock = overrides?.clock ?? systemClock;
  return buildApp({
    config: loadConfig({ ...DEFAULT_SETTINGS, ...settings }),
    clock,
    mailer: consoleMailer,
    receiptVerifier: createFakeReceiptVerifier(clock),
    ...overrides,
  });
}
