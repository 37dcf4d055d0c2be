import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { DEFAULT_PERIOD } from "../../utils/analytics/periods";
import { getClassAnalyticsOptions } from "./useAnalytics";

function resolveSelection(classes, { classId, period }) {
  const classRecord =
    classes.find(({ id }) => id === classId) ??
    classes.find(({ lastSessionAt }) => lastSessionAt) ??
    classes[0];
  return { classRecord, period: { ...period, timeZone: classRecord.timeZone } };
}

/**
 * Holds the class and period of the Analytics tab; `classes` is not empty.
 * `changeSelection({ classId?, period? })` is undone when it ends in a declined upgrade prompt.
 */
export function useAnalyticsSelection(classes) {
  const queryClient = useQueryClient();
  const [selection, setSelection] = useState({ period: DEFAULT_PERIOD });

  async function changeSelection(changes) {
    const nextSelection = { ...selection, ...changes };
    setSelection(nextSelection);

    const { classRecord, period } = resolveSelection(classes, nextSelection);
    try {
      await queryClient.fetchQuery(
        getClassAnalyticsOptions(classRecord.id, period),
      );
    } catch (error) {
      // The screen's own query displays every other error.
      if (error.code === "plan_limit") setSelection(selection);
    }
  }

  return { ...resolveSelection(classes, selection), changeSelection };
}
