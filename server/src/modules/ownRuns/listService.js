import keyBy from "lodash-es/keyBy.js";
import { authorizeClass } from "../access/service.js";
import * as repository from "./repository.js";

export async function listOpenRuns({ database, clock }, { accountId }) {
  const items = await repository.findOwnOpenRuns(database, accountId);
  return { items, serverTime: clock.now() };
}

export async function listOwnRuns({ database }, { accountId, classId }) {
  const { studentId } = await authorizeClass(database, {
    accountId,
    classId,
    permission: "attend",
  });
  const runs = await repository.findOwnClassRuns(database, {
    accountId,
    classId,
  });
  const results = await repository.findOwnResults(database, {
    runIds: runs.map((run) => run.id),
    studentIds: [studentId],
  });
  const resultsByRunId = keyBy(results, "runId");
  return {
    items: runs.map((run) => ({
      ...run,
      result: resultsByRunId[run.id] ?? null,
    })),
    upcomingActivities: await repository.findUpcomingActivities(
      database,
      classId,
    ),
  };
}

export async function getActivityLink({ database }, { accountId, activityId }) {
  const link = await repository.findActivityLink(database, activityId);
  await authorizeClass(database, {
    accountId,
    classId: link?.classId,
    permission: "attend",
  });
  return link;
}
