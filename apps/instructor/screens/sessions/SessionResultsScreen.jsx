import {
  hasQueryContent,
  PlaceholderScreen,
  Notice,
  Screen,
  useRefetchOnFocus,
} from "@rostrum/ui";
import Radio from "lucide-react-native/icons/radio";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import AttendanceList from "../../components/attendance/AttendanceList";
import AttendanceSummary from "../../components/attendance/AttendanceSummary";
import ExportPdfButton from "../../components/reports/ExportPdfButton";
import SessionRuns from "../../components/runs/SessionRuns";
import SessionHeader from "../../components/sessions/SessionHeader";
import SessionMenu from "../../components/sessions/SessionMenu";
import { useSessionSummary } from "../../hooks/analytics/useSessionSummary";
import { useAttendance } from "../../hooks/attendance/useAttendance";
import { useSession } from "../../hooks/sessions/useSessions";
import { useSessionSync } from "../../hooks/sessions/useSessionSync";

export default function SessionResultsScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const { t } = useTranslation("sessions");
  const sessionQuery = useSession(sessionId);
  const session = sessionQuery.data;
  const attendance = useAttendance(sessionId);
  const summaryQuery = useSessionSummary(sessionId);
  const summary = summaryQuery.data;
  useRefetchOnFocus(summaryQuery);
  useSessionSync({ sessionId, classId: session?.classId });

  const scoresByStudentId = useMemo(
    () =>
      new Map(
        summary?.students.map(({ studentId, score }) => [studentId, score]),
      ),
    [summary],
  );

  if (!hasQueryContent(sessionQuery)) {
    return (
      <PlaceholderScreen
        query={sessionQuery}
        header={<SessionHeader title={t("results.title")} />}
      />
    );
  }

  const listHeader = (
    <>
      {session.state === "live" && (
        <Notice
          tone="success"
          icon={Radio}
          message={t("results.live")}
          action={{
            label: t("results.resume"),
            onPress: () => navigation.replace("LiveSession", { sessionId }),
          }}
        />
      )}
      {attendance.records.length > 0 && (
        <AttendanceSummary
          records={attendance.records}
          methodTotals={attendance.query.data.methodTotals}
          rates={summary}
        />
      )}
      <SessionRuns session={session} />
    </>
  );

  return (
    <Screen
      header={
        <SessionHeader
          title={t("results.title")}
          session={session}
          actions={session.canEdit && <SessionMenu session={session} />}
        />
      }
      footer={
        session.state === "ended" && (
          <ExportPdfButton classId={session.classId} sessionId={sessionId} />
        )
      }
    >
      <AttendanceList
        session={session}
        attendance={attendance}
        scoresByStudentId={scoresByStudentId}
        header={listHeader}
      />
    </Screen>
  );
}
