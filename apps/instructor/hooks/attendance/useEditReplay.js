import { createAttendanceEdit } from "@rostrum/api/resources/attendance";
import { useIsOnline } from "@rostrum/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import {
  markEditRefused,
  removeEdit,
  useEditQueueStore,
} from "../../stores/editQueueStore";
import { getSessionKey } from "../sessions/useSessions";
import { getAttendanceQueryOptions } from "./useAttendance";

const RETRY_DELAY_MS = 3000;
const REFUSAL_STATUSES = [400, 403, 404, 409];

/** A proxy's error page can have the same status as a refusal; it gets the code "network_error". */
function isRefusal(error) {
  return (
    REFUSAL_STATUSES.includes(error.status) && error.code !== "network_error"
  );
}

function replaceRecord(attendance, record) {
  return (
    attendance && {
      ...attendance,
      items: attendance.items.map((item) =>
        item.studentId === record.studentId ? record : item,
      ),
    }
  );
}

/** Rejects when the edit must be sent again. */
async function sendEdit(queryClient, edit) {
  const { id, sessionId, status, note, baseEditId } = edit;
  const attendanceOptions = getAttendanceQueryOptions(sessionId);
  try {
    const record = await createAttendanceEdit(edit, {
      id,
      status,
      note,
      baseEditId,
    });
    queryClient.setQueryData(attendanceOptions.queryKey, (attendance) =>
      replaceRecord(attendance, record),
    );
    await removeEdit(id);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await markEditRefused(edit, { code: error.code, details: error.details });
  }

  const { edits } = useEditQueueStore.getState();
  if (edits.some((other) => other.sessionId === sessionId && !other.refusal)) {
    return;
  }
  queryClient.invalidateQueries({ queryKey: getSessionKey(sessionId) });
  // Only a fetch updates the offline copy, and the session's screens may be closed.
  queryClient.prefetchQuery(attendanceOptions);
}

/** Sends the queued edits of `accountId` one at a time, in order, while the device is online. */
export function useEditReplay(accountId) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const nextEdit = useEditQueueStore((state) =>
    state.accountId === accountId
      ? state.edits.find((edit) => !edit.refusal)
      : undefined,
  );

  useEffect(() => {
    if (!isOnline || !nextEdit) return undefined;
    let isCanceled = false;
    let retryTimer;

    function attemptSend() {
      sendEdit(queryClient, nextEdit).catch(() => {
        if (!isCanceled) retryTimer = setTimeout(attemptSend, RETRY_DELAY_MS);
      });
    }

    attemptSend();
    return () => {
      isCanceled = true;
      clearTimeout(retryTimer);
    };
  }, [isOnline, nextEdit, queryClient]);
}
