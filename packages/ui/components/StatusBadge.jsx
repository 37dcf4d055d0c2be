import { useTranslation } from "react-i18next";
import { ATTENDANCE_STATUSES } from "../constants/attendanceStatuses";
import Badge from "./Badge";

export default function StatusBadge({ status }) {
  const { t } = useTranslation("common");
  return (
    <Badge label={t(`status.${status}`)} {...ATTENDANCE_STATUSES[status]} />
  );
}
