import { randomUUID } from "node:crypto";
import snakeCase from "lodash-es/snakeCase.js";
import { generateCode } from "../../src/lib/secrets.js";
import { hashPassword } from "../../src/modules/auth/passwords.js";
import { issueAuthToken } from "../../src/modules/auth/service.js";

export const TEST_PASSWORD = "correct-horse-battery";

const passwordHash = await hashPassword(TEST_PASSWORD);

/** Inserts `values`, keyed by camelCase column name, and resolves with the stored row. */
export function insertRow(app, tableName, values) {
  const columnNames = Object.keys(values).map(snakeCase);
  const placeholders = columnNames.map((columnName, index) => `$${index + 1}`);
  return app.context.database.queryRow(
    `INSERT INTO ${tableName} (${columnNames}) VALUES (${placeholders}) RETURNING *`,
    Object.values(values),
  );
}

/** Resolves with the account row and its `authToken`. */
export async function createAccount(app, overrides) {
  const { database, clock } = app.context;
  const account = await insertRow(app, "accounts", {
    email: `${randomUUID()}@example.edu`,
    displayName: "Ada Okafor",
    passwordHash,
    createdAt: clock.now(),
    ...overrides,
  });
  return {
    ...account,
    authToken: await issueAuthToken(database, {
      accountId: account.id,
      now: clock.now(),
    }),
  };
}

export function createClass(app, owner, overrides) {
  return insertRow(app, "classes", {
    ownerId: owner.id,
    name: "Biology 101",
    joinCode: generateCode(6),
    timeZone: "UTC",
    createdAt: app.context.clock.now(),
    ...overrides,
  });
}

/** Creates an account on the Professor plan and one class that it owns. */
export async function createOwnedClass(app, classOverrides) {
  const owner = await createAccount(app, { plan: "professor" });
  return { owner, classRecord: await createClass(app, owner, classOverrides) };
}

/** Creates a roster row without a linked account. */
export function createStudent(app, classRecord, overrides) {
  return insertRow(app, "students", {
    classId: classRecord.id,
    externalId: generateCode(8),
    name: "Amara Diallo",
    enrolledAt: app.context.clock.now(),
    ...overrides,
  });
}

/** Resolves with a roster row and the `authToken` of its linked account. */
export async function createLinkedStudent(app, classRecord, overrides) {
  const account = await createAccount(app, {
    displayName: overrides?.name ?? "Amara Diallo",
  });
  const student = await createStudent(app, classRecord, {
    accountId: account.id,
    linkedAt: app.context.clock.now(),
    ...overrides,
  });
  return { ...student, authToken: account.authToken };
}

export async function createAssistant(app, classRecord) {
  const account = await createAccount(app, { displayName: "Jonas Weber" });
  await insertRow(app, "class_assistants", {
    classId: classRecord.id,
    accountId: account.id,
    createdAt: app.context.clock.now(),
  });
  return account;
}
