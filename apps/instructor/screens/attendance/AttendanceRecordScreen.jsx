import {
  hasQueryContent,
  PlaceholderScreen,
  Notice,
  Screen,
  ScrollContent,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import RecordForm from "../../components/attendance/RecordForm";
import RecordHistory from "../../components/attendance/RecordHistory";
import RecordSummary from "../../components/attendance/RecordSummary";
import SessionHeader from "../../components/sessions/SessionHeader";
import { useAttendance } from "../../hooks/attendance/useAttendance";
import { useSession } from "../../hooks/sessions/useSessions";

export default function AttendanceRecordScreen({ route }) {
  const { sessionId, studentId } = route.params;
  const { t } = useTranslation("attendance");
  const sessionQuery = useSession(sessionId);
  const session = sessionQuery.data;
  const attendance = useAttendance(sessionId);
  const record = attendance.records.find(
    (item) => item.studentId === studentId,
  );
  const header = <SessionHeader title={t("record.title")} session={session} />;

  const emptyQuery = [sessionQuery, attendance.query].find(
    (query) => !hasQueryContent(query),
  );
  if (emptyQuery) {
    return (
      <PlaceholderScreen skeleton="form" query={emptyQuery} header={header} />
    );
  }
  if (record && session.canEdit) {
    return <RecordForm header={header} session={session} record={record} />;
  }

  return (
    <Screen header={header}>
      <ScrollContent>
        <Notice
          message={
            record ? t("common:errors.class_archived") : t("record.missing")
          }
        />
        {record && <RecordSummary session={session} record={record} />}
        {record && <RecordHistory session={session} studentId={studentId} />}
      </ScrollContent>
    </Screen>
  );
}
