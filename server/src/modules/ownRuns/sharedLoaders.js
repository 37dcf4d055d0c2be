import uniq from "lodash-es/uniq.js";
import zipObject from "lodash-es/zipObject.js";
import { createBatchQueue } from "../../lib/batchQueue.js";
import { getPublicQuestions, getPublicRunState } from "../runs/publicState.js";

function createRunLoader(loadRun) {
  return createBatchQueue(async (runIds) => {
    const distinctRunIds = uniq(runIds);
    const values = await Promise.all(distinctRunIds.map(loadRun));
    const valuesByRunId = zipObject(distinctRunIds, values);
    return runIds.map((runId) => valuesByRunId[runId]);
  });
}

/** A whole class asks for the same run at once, so concurrent requests share one read of its public state. */
export function createSharedLoaders(database) {
  return {
    loadRunState: createRunLoader((runId) =>
      getPublicRunState(database, runId),
    ),
    loadQuestions: createRunLoader((runId) =>
      getPublicQuestions(database, { runId }),
    ),
  };
}
