import keyBy from "lodash-es/keyBy.js";
import uniq from "lodash-es/uniq.js";
import zipObject from "lodash-es/zipObject.js";
import { createBatchQueue } from "../../lib/batchQueue.js";
import { getPublicQuestions, getPublicRunState } from "../runs/publicState.js";
import { findOwnResults } from "./repository.js";

function createRunLoader(loadRun) {
  return createBatchQueue(async (runIds) => {
    const distinctRunIds = uniq(runIds);
    const values = await Promise.all(distinctRunIds.map(loadRun));
    const valuesByRunId = zipObject(distinctRunIds, values);
    return runIds.map((runId) => valuesByRunId[runId]);
  });
}

function createOwnResultLoader(database) {
  const getKey = ({ runId, studentId }) => `${runId} ${studentId}`;
  return createBatchQueue(async (requests) => {
    const results = await findOwnResults(database, {
      runIds: uniq(requests.map((request) => request.runId)),
      studentIds: uniq(requests.map((request) => request.studentId)),
    });
    const resultsByKey = keyBy(results, getKey);
    return requests.map((request) => resultsByKey[getKey(request)] ?? null);
  });
}

/** A whole class asks for the same run at once, so concurrent requests share their reads. */
export function createSharedLoaders(database) {
  return {
    loadRunState: createRunLoader((runId) =>
      getPublicRunState(database, runId),
    ),
    loadOwnResult: createOwnResultLoader(database),
    loadQuestions: createRunLoader((runId) =>
      getPublicQuestions(database, { runId }),
    ),
  };
}
