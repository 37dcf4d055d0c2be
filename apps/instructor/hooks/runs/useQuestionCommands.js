import { getServerTimeMs } from "@rostrum/api";
import * as runsApi from "@rostrum/api/resources/runs";
import { confirmAction, showErrorToast } from "@rostrum/ui";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { getPendingExtraTime } from "../../utils/runState";
import { getRunKey } from "./runKeys";

// The buttons change after a command, so the second tap of a double tap would send another command.
const DOUBLE_TAP_MS = 600;

const REQUESTS_BY_COMMAND = {
  open: runsApi.openRunQuestion,
  close: runsApi.closeRunQuestion,
  reveal: runsApi.revealRunQuestion,
  askAgain: runsApi.createRound,
};

/** Returns `sendCommand(command, questionIndex)` and the `pendingCommand`; one command runs at a time. */
export function useQuestionCommands(run) {
  const { t } = useTranslation("runs");
  const queryClient = useQueryClient();
  const mutationKey = getRunKey(run.id, "command");

  const mutation = useMutation({
    mutationKey,
    async mutationFn({ command, questionIndex }) {
      const minimumDuration = new Promise((resolve) =>
        setTimeout(resolve, DOUBLE_TAP_MS),
      );
      await REQUESTS_BY_COMMAND[command](run.id, questionIndex);
      await queryClient.invalidateQueries({ queryKey: getRunKey(run.id) });
      await minimumDuration;
    },
    onError: showErrorToast,
  });

  function confirmEndOfExtraTime() {
    const { studentCount } = getPendingExtraTime(run, getServerTimeMs());
    if (studentCount === 0) return true;
    return confirmAction({
      title: t("extraTime.confirmTitle"),
      message: t("extraTime.confirmMessage", { count: studentCount }),
      confirmLabel: t("extraTime.confirm"),
      cancelLabel: t("extraTime.wait"),
    });
  }

  async function sendCommand(command, questionIndex) {
    const isConfirmed = await confirmEndOfExtraTime();
    if (isConfirmed && queryClient.isMutating({ mutationKey }) === 0) {
      mutation.mutate({ command, questionIndex });
    }
  }

  return {
    sendCommand,
    pendingCommand: mutation.isPending ? mutation.variables.command : null,
  };
}
