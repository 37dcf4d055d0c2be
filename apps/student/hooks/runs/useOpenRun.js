import { StackActions, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { getRunStateOptions } from "./useRun";

/** Returns `openRun(runId)` for components beside the navigator. It reuses an open Run screen. */
export function useOpenRun() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useCallback(
    (runId) => {
      const currentRunId = navigation.getCurrentRoute()?.params?.runId;
      const currentRun = queryClient.getQueryData(
        getRunStateOptions(currentRunId).queryKey,
      )?.run;
      // A self-paced run keeps its screen, which can hold a draft answer under a running timer.
      if (currentRun?.pacing === "self_paced" && currentRunId !== runId) {
        navigation.dispatch(StackActions.push("Run", { runId }));
      } else {
        navigation.navigate("Run", { runId }, { pop: true });
      }
    },
    [navigation, queryClient],
  );
}
