import { hasQueryContent, PlaceholderScreen, Screen } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import AttendanceList from "../../components/attendance/AttendanceList";
import SessionHeader from "../../components/sessions/SessionHeader";
import { useAttendance } from "../../hooks/attendance/useAttendance";
import { useSession } from "../../hooks/sessions/useSessions";

/** Opens above `LiveSession`, which keeps its queries current. */
export default function LiveAttendanceScreen({ route }) {
  const { sessionId } = route.params;
  const { t } = useTranslation("attendance");
  const sessionQuery = useSession(sessionId);
  const attendance = useAttendance(sessionId);
  const header = (
    <SessionHeader title={t("title")} session={sessionQuery.data} />
  );

  if (!hasQueryContent(sessionQuery)) {
    return (
      <PlaceholderScreen skeleton="rows" query={sessionQuery} header={header} />
    );
  }

  return (
    <Screen header={header} offlineMessage={t("offlineBanner")}>
      <AttendanceList session={sessionQuery.data} attendance={attendance} />
    </Screen>
  );
}
