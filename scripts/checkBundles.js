// Exports both production apps to Hermes bytecode, and checks their sources and permissions.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { runExpo } from "./expoCli.js";

const COMMON_ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "INTERNET",
  "VIBRATE",
];
const EXPECTED_PERMISSIONS = {
  instructor: { android: COMMON_ANDROID_PERMISSIONS, ios: [] },
  student: {
    android: [...COMMON_ANDROID_PERMISSIONS, "CAMERA"],
    ios: ["NSCameraUsageDescription"],
  },
};
// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEBUG_ONLY_IOS_KEY = "NSLocalNetworkUsageDescription";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|server)\/|\/react-native-web\//;

function checkBundle(appName, platform) {
  const directory = `apps/${appName}/dist/_expo/static/js/${platform}`;
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith(".hbc")),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));

  assert.ok(
    sources.includes(`/apps/${appName}/App.jsx`),
    "Source map paths are not relative to the repository.",
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(
    `${appName} ${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}

function runAutolinking(appName, command) {
  const commandArguments = [
    "expo-modules-autolinking",
    command,
    "--platform",
    "android",
    "--json",
  ];
  return JSON.parse(
    execFileSync("npx", commandArguments, {
      cwd: `apps/${appName}`,
      encoding: "utf8",
    }),
  );
}

/** Returns the permissions that Gradle merges in from the manifests of the linked libraries. */
function getLibraryPermissions(appName) {
  const expoProjects = runAutolinking(appName, "resolve").modules.flatMap(
    (expoModule) => expoModule.projects ?? [],
  );
  const otherProjects = Object.values(
    runAutolinking(appName, "react-native-config").dependencies,
  ).map((dependency) => dependency.platforms.android);
  return [...expoProjects, ...otherProjects]
    .map((project) =>
      path.join(project.sourceDir, "src/main/AndroidManifest.xml"),
    )
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    ])
    .map((match) => match[1]);
}

async function checkPermissions(appName) {
  const config = JSON.parse(
    await runExpo(`apps/${appName}`, [
      "config",
      "--type",
      "introspect",
      "--json",
    ]),
  );
  const { android, ios } = config._internal.modResults;

  const permissions = new Set(getLibraryPermissions(appName));
  for (const { $: attributes } of android.manifest.manifest[
    "uses-permission"
  ]) {
    if (attributes["tools:node"] === "remove") {
      permissions.delete(attributes["android:name"]);
    } else {
      permissions.add(attributes["android:name"]);
    }
  }
  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEBUG_ONLY_IOS_KEY,
  );

  const expected = EXPECTED_PERMISSIONS[appName];
  assert.deepEqual(
    permissions,
    new Set(expected.android.map((name) => `android.permission.${name}`)),
  );
  assert.deepEqual(usageKeys, expected.ios);
}

for (const appName of Object.keys(EXPECTED_PERMISSIONS)) {
  await checkPermissions(appName);
  await runExpo(`apps/${appName}`, ["export", "--source-maps"], {
    EXPO_PUBLIC_API_URL: "https://rostrum.example",
  });
  checkBundle(appName, "ios");
  checkBundle(appName, "android");
}
