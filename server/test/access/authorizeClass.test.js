import assert from "node:assert/strict";
import { test } from "node:test";
import { authorizeClass } from "../../src/modules/access/service.js";
import {
  createAccount,
  createAssistant,
  createLinkedStudent,
  createOwnedClass,
} from "../support/factories.js";
import { createTestApp } from "../support/testApp.js";

async function createFixture(t, classOverrides) {
  const { app, database } = await createTestApp(t);
  const { owner, classRecord } = await createOwnedClass(app, classOverrides);
  const authorizeAccount = (accountId, permission) =>
    authorizeClass(database, {
      accountId,
      classId: classRecord.id,
      permission,
    });
  return { app, owner, classRecord, authorizeAccount };
}

test("authorizeClass grants teach to an assistant", async (t) => {
  const { app, classRecord, authorizeAccount } = await createFixture(t);
  const assistant = await createAssistant(app, classRecord);

  assert.equal(
    (await authorizeAccount(assistant.id, "teach")).role,
    "assistant",
  );
});

test("authorizeClass refuses edit to an assistant with owner_only", async (t) => {
  const { app, classRecord, authorizeAccount } = await createFixture(t);
  const assistant = await createAssistant(app, classRecord);

  await assert.rejects(authorizeAccount(assistant.id, "edit"), {
    code: "owner_only",
  });
});

test("authorizeClass returns not_found for an unrelated account", async (t) => {
  const { app, authorizeAccount } = await createFixture(t);
  const otherAccount = await createAccount(app);

  await assert.rejects(authorizeAccount(otherAccount.id, "read"), {
    code: "not_found",
  });
});

test("authorizeClass refuses read to an enrolled student", async (t) => {
  const { app, classRecord, authorizeAccount } = await createFixture(t);
  const student = await createLinkedStudent(app, classRecord);

  await assert.rejects(authorizeAccount(student.accountId, "read"), {
    code: "not_found",
  });
});

test("authorizeClass refuses attend to a removed student", async (t) => {
  const { app, classRecord, authorizeAccount } = await createFixture(t);
  const student = await createLinkedStudent(app, classRecord, {
    status: "removed",
  });

  await assert.rejects(authorizeAccount(student.accountId, "attend"), {
    code: "not_found",
  });
});

test("authorizeClass refuses teach on an archived class", async (t) => {
  const { owner, authorizeAccount } = await createFixture(t, {
    archived: true,
  });

  await assert.rejects(authorizeAccount(owner.id, "teach"), {
    code: "class_archived",
  });
});

test("authorizeClass returns not_found for a deleted class", async (t) => {
  const { owner, authorizeAccount } = await createFixture(t, {
    deletedAt: new Date(),
  });

  await assert.rejects(authorizeAccount(owner.id, "read"), {
    code: "not_found",
  });
});
