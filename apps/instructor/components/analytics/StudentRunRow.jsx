import { useNavigation } from "@react-navigation/native";
import {
  Badge,
  formatDate,
  formatScore,
  joinDetails,
  ListRow,
  StatusBadge,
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

  function renderOutcome() {
    if (isExcused) return <StatusBadge status="excused" />;
    if (score === null) return null;
    return <Badge label={t("student.score", { score: formatScore(score) })} />;
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        t(`common:activityKind.${kind}`),
        formatDate(startedAt, "date", timeZone),
        !isExcused && t("student.answered", { responseCount, questionCount }),
      )}
      trailing={renderOutcome()}
      onPress={() => navigation.navigate("RunResults", { runId })}
    />
  );
}
