import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import path from "node:path";
import { test } from "node:test";
import { loadConfig } from "../../src/config.js";
import { DEVELOPMENT_DATABASE_URL } from "../support/databases.js";

const VALID_SETTINGS = {
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  SIGNING_SECRET: "s".repeat(32),
};

for (const [name, value] of [
  ["DATABASE_URL", undefined],
  ["SIGNING_SECRET", undefined],
  ["SIGNING_SECRET", "short"],
  ["PORT", "http"],
  ["PUBLIC_URL", "rostrum.example"],
  ["SMTP_URL", "mail.example"],
  ["LOG_LEVEL", "verbose"],
]) {
  test(`loadConfig names ${name} when its value is ${value}`, () => {
    assert.throws(
      () => loadConfig({ ...VALID_SETTINGS, [name]: value }),
      new RegExp(name),
    );
  });
}

test("the server exits with one line that names DATABASE_URL when the database does not exist", () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    [path.join(import.meta.dirname, "../../src/server.js")],
    {
      env: {
        ...VALID_SETTINGS,
        DATABASE_URL: new URL("/rostrum_missing", DEVELOPMENT_DATABASE_URL)
          .href,
      },
      encoding: "utf8",
    },
  );

  assert.equal(status, 1);
  assert.match(stderr, /^.*DATABASE_URL.*\n$/);
});
