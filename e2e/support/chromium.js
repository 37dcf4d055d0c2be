import { existsSync } from "node:fs";
import path from "node:path";

const DISABLED_FEATURES = [
  // Each browser context would start a renderer process for these address bar popups.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // The switch replaces Playwright's own list. Its entries that prevent requests to Google:
  "AimEnabled",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  // And those that navigation, routing and closing a context depend on:
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "MediaRouter",
  "PaintHolding",
];

function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap(
    (directory) =>
      ["chromium", "chromium-browser"].map((name) =>
        path.join(directory, name),
      ),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH; set CHROMIUM_PATH.");
  }
  return executablePath;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    "--disable-gpu",
    "--disable-quic",
    `--disable-features=${DISABLED_FEATURES}`,
  ],
};
