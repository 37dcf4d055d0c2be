import {
  formatDate,
  joinDetails,
  ListGroup,
  ListRow,
  Notice,
  Section,
  Text,
} from "@rostrum/ui";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { useAttendanceHistory } from "../../hooks/attendance/useAttendance";

function describeEdit(t, { oldStatus, newStatus, isCleared }) {
  const formatStatus = (status) =>
    status ? t(`common:status.${status}`) : t("notMarked");
  const statuses = {
    from: formatStatus(oldStatus),
    to: formatStatus(newStatus),
  };
  if (isCleared) return t("history.cleared", statuses);
  return oldStatus && oldStatus !== newStatus
    ? t("history.changed", statuses)
    : t("history.marked", statuses);
}

/** Shows who shared the record's phone, and its edits. */
export default function RecordHistory({ session, studentId }) {
  const { t } = useTranslation("attendance");
  const { data, failureCount, refetch } = useAttendanceHistory({
    sessionId: session.id,
    studentId,
  });

  if (!data) {
    return (
      <Section title={t("history.title")}>
        {failureCount > 0 ? (
          <Notice
            message={t("history.unavailable")}
            action={{ label: t("common:retry"), onPress: refetch }}
          />
        ) : (
          <Text color="muted">{t("common:loading")}</Text>
        )}
      </Section>
    );
  }

  const names = data.sameInstallationStudents
    .map((student) => student.name)
    .join(", ");
  return (
    <>
      {names !== "" && (
        <Notice
          tone="warning"
          icon={Flag}
          message={t("record.samePhone", { names })}
        />
      )}
      <Section title={t("history.title")}>
        {data.edits.length === 0 ? (
          <Text color="muted">{t("history.empty")}</Text>
        ) : (
          <ListGroup>
            {data.edits.map((edit) => (
              <ListRow
                key={edit.id}
                title={describeEdit(t, edit)}
                subtitle={joinDetails(
                  edit.authorName ?? t("history.deletedAuthor"),
                  formatDate(edit.createdAt, "dateTime", session.timeZone),
                  edit.note,
                )}
              />
            ))}
          </ListGroup>
        )}
      </Section>
    </>
  );
}
