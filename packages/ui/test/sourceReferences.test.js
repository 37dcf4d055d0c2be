import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { initializeTranslations } from "@rostrum/account/utils/initializeTranslations";
import { locales as instructorLocales } from "@rostrum/instructor/locales";
import { locales as studentLocales } from "@rostrum/student/locales";
import { exists } from "i18next";
import has from "lodash/has";
import { theme } from "../constants/theme";

const ROOT_DIRECTORY = path.join(__dirname, "../../..");
const EXCLUDED_PATH_PATTERN = /(^|\/)(node_modules|dist|test)\//;

function readSources(...directories) {
  return directories.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter(
        (name) => /\.jsx?$/.test(name) && !EXCLUDED_PATH_PATTERN.test(name),
      )
      .map((name) => ({
        name,
        text: readFileSync(path.join(ROOT_DIRECTORY, directory, name), "utf8"),
      })),
  );
}

function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** For a template literal key, checks the object that its static prefix names. */
function findMissingKeys({ name, text }) {
  const namespaces = findCaptures(text, /useTranslation\("(\w+)"/g);
  const keys = [
    ...findCaptures(text, /\bt\(\s*"([^"]+)"/g),
    ...findCaptures(text, /\bt\(\s*`([^`$]+)\.\$\{/g),
  ];
  const options = {
    ns: namespaces.length > 0 ? namespaces : "common",
    count: 2,
    returnObjects: true,
  };
  return keys
    .filter((key) => !exists(key, options))
    .map((key) => `${name}: ${key}`);
}

test.each([
  ["instructor", instructorLocales],
  ["student", studentLocales],
])("every translation key of the %s app resolves", (appName, locales) => {
  initializeTranslations(locales);

  expect(
    readSources(`apps/${appName}`, "packages").flatMap(findMissingKeys),
  ).toEqual([]);
});

test("every error code of the server has a translation in an app", () => {
  const codes = readSources("server/src").flatMap(({ text }) =>
    findCaptures(text, /new ApiError\(\s*4\d\d,\s*"(\w+)"/g),
  );

  const missingCodes = [instructorLocales, studentLocales].reduce(
    (remainingCodes, locales) => {
      initializeTranslations(locales);
      return remainingCodes.filter((code) => !exists(`errors:${code}`));
    },
    codes,
  );

  expect(missingCodes).toEqual([]);
});

test("every theme token in use resolves", () => {
  const tokens = readSources("apps", "packages").flatMap(({ text }) =>
    findCaptures(text, /\btheme\.(\w+(?:\.\w+)*)/g),
  );

  expect(tokens.filter((token) => !has(theme, token))).toEqual([]);
});

test("every color name in use resolves", () => {
  const colorNames = readSources("apps", "packages").flatMap(({ text }) =>
    findCaptures(text, /\b(?:color|iconColor)="(\w+)"/g),
  );

  expect(
    colorNames.filter(
      (name) => !theme.colors[name] && !theme.palettes.light[name],
    ),
  ).toEqual([]);
});
