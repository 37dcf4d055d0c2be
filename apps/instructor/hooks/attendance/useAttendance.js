import {
  getAttendanceHistory,
  listAttendance,
} from "@rostrum/api/resources/attendance";
import { queryOptions, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import keyBy from "lodash/keyBy";
import { useMemo } from "react";
import { enqueueEdit, useEditQueueStore } from "../../stores/editQueueStore";
import { getSessionKey } from "../sessions/useSessions";

export function getAttendanceQueryOptions(sessionId) {
  return queryOptions({
    queryKey: [...getSessionKey(sessionId), "attendance"],
    queryFn: () => listAttendance(sessionId),
  });
}

function applyUnsentEdits(records, edits) {
  // keyBy keeps the last, and so the newest, edit of each student.
  const editsByStudentId = keyBy(edits, "studentId");
  return records.map((record) => {
    const edit = editsByStudentId[record.studentId];
    if (!edit) return record;
    const { id, status, note } = edit;
    return {
      ...record,
      status,
      note,
      method: status ? "manual" : null,
      lastEditId: id,
      isUnsent: true,
    };
  });
}

/** `records` are the server's records with the unsent edits applied. */
export function useAttendance(sessionId) {
  const query = useQuery(getAttendanceQueryOptions(sessionId));
  const edits = useEditQueueStore((state) => state.edits);
  const items = query.data?.items;

  const records = useMemo(() => {
    const unsentEdits = edits.filter(
      (edit) => edit.sessionId === sessionId && !edit.refusal,
    );
    return applyUnsentEdits(items ?? [], unsentEdits);
  }, [items, edits, sessionId]);

  return { query, records };
}

export function useAttendanceHistory({ sessionId, studentId }) {
  return useQuery({
    queryKey: [...getSessionKey(sessionId), "history", studentId],
    queryFn: () => getAttendanceHistory({ sessionId, studentId }),
  });
}

/** Every manual edit goes through the queue, online or not. A `null` status clears the mark. */
export function queueManualMark({ sessionId, record, status, note }) {
  return enqueueEdit({
    id: randomUUID(),
    sessionId,
    studentId: record.studentId,
    studentName: record.name,
    status,
    note: note || null,
    baseEditId: record.lastEditId,
  });
}
