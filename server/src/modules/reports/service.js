import { randomUUID } from "node:crypto";
import { createNotFoundError } from "../../lib/errors.js";
import { authorizeClass } from "../access/service.js";
import { assertPlanAllows, getEffectivePlan } from "../plans/plans.js";
import { loadClassReportData, loadSessionReportData } from "./reportData.js";
import * as repository from "./repository.js";
import { assertValidSignature, createSignedUrl } from "./signedUrls.js";

function addSignedUrl(context, report, requestOrigin) {
  return {
    ...report,
    url: createSignedUrl(context, { fileKey: report.fileKey, requestOrigin }),
  };
}

/** A report is visible to the account that exported it, while that account can read the class. */
async function authorizeReport(database, { accountId, report }) {
  if (!report || report.ownerId !== accountId) throw createNotFoundError();
  await authorizeClass(database, {
    accountId,
    classId: report.classId,
    permission: "read",
  });
}

async function generateReport(
  { database, clock, reportRenderer },
  { id, accountId, classRecord, sessionId, range },
) {
  const now = clock.now();
  const reportData = sessionId
    ? await loadSessionReportData(database, { classRecord, sessionId })
    : await loadClassReportData(database, {
        classRecord,
        requestedRange: range,
        now,
      });
  await repository.insertReport(database, {
    id,
    ownerId: accountId,
    classId: classRecord.id,
    sessionStartedAt: reportData.session?.startedAt,
    range: reportData.range,
    content: await reportRenderer.renderReport({
      ...reportData,
      classRecord,
      createdAt: now,
    }),
    createdAt: now,
  });
  return repository.findReportById(database, id);
}

export async function createReport(
  context,
  { accountId, requestOrigin, id = randomUUID(), classId, sessionId, range },
) {
  const { database, clock } = context;
  const classRecord = await authorizeClass(database, {
    accountId,
    classId,
    permission: "read",
  });
  assertPlanAllows({
    plan: getEffectivePlan(classRecord, clock.now()),
    limit: "pdf_export",
    isOwner: classRecord.role === "owner",
  });

  const report =
    (await repository.findReportById(database, id)) ??
    (await generateReport(context, {
      id,
      accountId,
      classRecord,
      sessionId,
      range,
    }));
  await authorizeReport(database, { accountId, report });
  return addSignedUrl(context, report, requestOrigin);
}

export async function listReports({ database }, { accountId }) {
  return { items: await repository.findOwnReports(database, accountId) };
}

export async function getReport(
  context,
  { accountId, requestOrigin, fileKey },
) {
  const report = await repository.findReportByFileKey(
    context.database,
    fileKey,
  );
  await authorizeReport(context.database, { accountId, report });
  return addSignedUrl(context, report, requestOrigin);
}

export async function deleteReport({ database }, { accountId, fileKey }) {
  const report = await repository.findReportByFileKey(database, fileKey);
  await authorizeReport(database, { accountId, report });
  await repository.deleteReport(database, report.id);
}

/** A signed URL carries its owner's access, so it stops working when that access ends. */
export async function getReportContent(
  context,
  { fileKey, expires, signature },
) {
  const { database } = context;
  assertValidSignature(context, { fileKey, expires, signature });
  const report = await repository.findReportByFileKey(database, fileKey);
  await authorizeReport(database, { accountId: report?.ownerId, report });
  const content = await repository.findReportContent(database, report.id);
  if (!content) throw createNotFoundError();
  return content;
}
