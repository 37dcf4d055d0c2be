export function getRunKey(runId, ...parts) {
  return ["runs", runId, ...parts];
}

export function getRunListKey(classId, ...parts) {
  return ["classes", classId, "runs", ...parts];
}

/** Marks the lists and summaries that show the state or the scores of `run` as stale. */
export function invalidateRunSummaries(queryClient, run) {
  const queryKeys = [
    getRunListKey(run.classId),
    ["classes", run.classId, "activities"],
    ["activities"],
    ["sessions", run.sessionId, "summary"],
  ];
  queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
}
