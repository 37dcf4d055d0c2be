import { useNavigation } from "@react-navigation/native";
import { Avatar, formatPercent, joinDetails, ListRow, Text } from "@rostrum/ui";
import { useTranslation } from "react-i18next";

const LOW_ATTENDANCE_RATE = 60;

/** Opens the student's screen, unless `onPress` is given. */
export default function StudentRow({ student, ...rowProps }) {
  const { t } = useTranslation("roster");
  const navigation = useNavigation();
  const {
    id,
    classId,
    name,
    externalId,
    status,
    accountId,
    timeMultiplier,
    attendanceRate,
  } = student;

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        externalId,
        status === "enrolled" && !accountId && t("notJoined"),
        timeMultiplier > 1 && t("extraTime.summary", { timeMultiplier }),
      )}
      leading={<Avatar name={name} />}
      trailing={
        attendanceRate !== null && (
          <Text
            variant="heading"
            color={attendanceRate < LOW_ATTENDANCE_RATE ? "danger" : "primary"}
          >
            {formatPercent(attendanceRate)}
          </Text>
        )
      }
      onPress={() => navigation.navigate("Student", { classId, studentId: id })}
      {...rowProps}
    />
  );
}
