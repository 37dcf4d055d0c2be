import { useNavigation } from "@react-navigation/native";
import {
  formatDate,
  formatScore,
  joinDetails,
  ListRow,
  StatusBadge,
  Text,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";

export default function StudentRunRow({ run, timeZone }) {
  const { t } = useTranslation("analytics");
  const navigation = useNavigation();
  const {
    runId,
    title,
    kind,
    startedAt,
    score,
    responseCount,
    questionCount,
    isExcused,
  } = run;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        t(`common:activityKind.${kind}`),
        formatDate(startedAt, "date", timeZone),
        !isExcused && t("student.answered", { responseCount, questionCount }),
      )}
      trailing={
        isExcused ? (
          <StatusBadge status="excused" />
        ) : (
          <Text variant="heading">{formatScore(score)}</Text>
        )
      }
      onPress={() => navigation.navigate("RunResults", { runId })}
    />
  );
}
