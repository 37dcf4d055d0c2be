import {
  Avatar,
  formatDate,
  joinDetails,
  ListRow,
  StatusBadge,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";

export default function RecordSummary({ session, record }) {
  const { t } = useTranslation("attendance");
  const { name, externalId, status, method, checkedInAt } = record;
  const checkInText = checkedInAt
    ? t(`record.checkedIn.${method ?? "manual"}`, {
        time: formatDate(checkedInAt, "time", session.timeZone),
      })
    : t("source.none");

  return (
    <ListRow
      leading={<Avatar name={name} size="large" />}
      title={name}
      subtitle={joinDetails(
        externalId,
        checkInText,
        record.isUnsent && t("queue.unsent"),
      )}
      trailing={
        status && !session.canEdit ? <StatusBadge status={status} /> : null
      }
    />
  );
}
