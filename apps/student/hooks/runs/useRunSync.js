import { useSocketEvent } from "@rostrum/api";
import {
  useQuestionEvents,
  useRunEvents,
} from "@rostrum/api/hooks/useRunEvents";
import { useQueryClient } from "@tanstack/react-query";
import random from "lodash/random";
import { useEffect, useEffectEvent, useRef } from "react";
import { applyPublicState } from "../../utils/runState";
import { getRunKey, getRunStateOptions } from "./useRun";
import { RUN_LISTS_KEY, useOpenRuns } from "./useRunLists";

// A whole class receives each event at once; a random delay spreads the requests that follow.
const MAX_REFRESH_DELAY_MS = 3000;

function useDelayedListRefresh() {
  const queryClient = useQueryClient();
  const timerRef = useRef(null);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return function scheduleListRefresh() {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(
      () => queryClient.invalidateQueries({ queryKey: RUN_LISTS_KEY }),
      random(MAX_REFRESH_DELAY_MS),
    );
  };
}

/** Synchronizes the cached runs with the server, and calls `onLiveState(state)` whenever a live run's state is confirmed. */
export function useRunSync(onLiveState) {
  const queryClient = useQueryClient();
  const openRuns = useOpenRuns().data;
  const scheduleListRefresh = useDelayedListRefresh();

  function applyEvent(event) {
    const { queryKey } = getRunStateOptions(event.runId);
    if (event.run.pacing === "live") {
      onLiveState(
        queryClient.setQueryData(queryKey, (state) =>
          applyPublicState(state, event),
        ),
      );
    } else {
      queryClient.invalidateQueries({ queryKey });
    }
    queryClient.invalidateQueries({
      queryKey: getRunKey(event.runId, "review"),
    });
  }

  async function syncToVersion({ runId, stateVersion }) {
    const options = getRunStateOptions(runId);
    const cachedVersion =
      queryClient.getQueryData(options.queryKey)?.run.stateVersion ?? -1;
    if (cachedVersion < stateVersion) await queryClient.prefetchQuery(options);
    const state = queryClient.getQueryData(options.queryKey);
    if (state) onLiveState(state);
  }

  useQuestionEvents(applyEvent);
  useRunEvents((event) => {
    applyEvent(event);
    scheduleListRefresh();
  });
  useSocketEvent("run:heartbeat", syncToVersion);
  // A run that ended during a disconnection no longer sends heartbeats.
  useSocketEvent("connect", () => {
    queryClient.invalidateQueries({ queryKey: ["runs"] });
    scheduleListRefresh();
  });

  const syncOpenRun = useEffectEvent((run) =>
    syncToVersion({ runId: run.id, stateVersion: run.stateVersion }),
  );
  useEffect(() => {
    openRuns?.items
      .filter((run) => run.pacing === "live")
      .forEach((run) => syncOpenRun(run));
  }, [openRuns]);
}
