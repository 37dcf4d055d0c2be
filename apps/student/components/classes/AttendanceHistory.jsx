import {
  EmptyState,
  formatDate,
  ListRow,
  QueryList,
  StatusBadge,
} from "@rostrum/ui";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import { useOwnAttendance } from "../../hooks/classes/useEnrollments";

const getSessionId = (record) => record.sessionId;

export default function AttendanceHistory({ classId, header }) {
  const { t } = useTranslation("classes");
  const query = useOwnAttendance(classId);

  function describeRecord({ method, checkedInAt }) {
    if (method === "manual") return t("history.marked");
    return checkedInAt
      ? t("history.checkedInAt", { time: formatDate(checkedInAt, "time") })
      : t("history.noCheckIn");
  }

  return (
    <QueryList
      variant="rows"
      query={query}
      items={query.data?.items}
      keyExtractor={getSessionId}
      header={header}
      renderItem={({ item }) => (
        <ListRow
          title={formatDate(item.startedAt, "weekdayDate")}
          subtitle={describeRecord(item)}
          trailing={<StatusBadge status={item.status} />}
        />
      )}
      empty={
        <EmptyState
          icon={CalendarCheck}
          title={t("history.emptyTitle")}
          message={t("history.emptyMessage")}
        />
      }
    />
  );
}
