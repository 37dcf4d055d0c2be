import { useNavigation } from "@react-navigation/native";
import { Avatar, formatDate, joinDetails, ListRow } from "@rostrum/ui";
import { useTranslation } from "react-i18next";

export default function AbsentStudentRow({
  classId,
  period,
  student,
  timeZone,
}) {
  const { t } = useTranslation("analytics");
  const navigation = useNavigation();
  const { studentId, externalId, name, lastAttendedAt } = student;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(
        externalId,
        lastAttendedAt
          ? t("insights.lastAttended", {
              date: formatDate(lastAttendedAt, "date", timeZone),
            })
          : t("insights.neverAttended"),
      )}
      onPress={() =>
        navigation.navigate("StudentAnalytics", { classId, studentId, period })
      }
    />
  );
}
