import {
  Card,
  formatScore,
  ProgressBar,
  Text,
  theme,
  useAnnouncement,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

function getUnscoredReason({ run, result, items }) {
  if (result?.excused) return "excused";
  if (items.every((item) => item.response === null)) return "unanswered";
  return run.kind;
}

export default function ScoreCard({ review }) {
  const { t } = useTranslation("runs");
  const { result } = review;
  const hasScore = result !== null && result.score !== null;
  const reason = getUnscoredReason(review);
  const title = hasScore
    ? t("review.score")
    : t(`review.unscored.${reason}.title`);
  const message = hasScore
    ? t("review.correctOf", {
        correct: result.correctCount,
        total: result.scoredCount,
      })
    : t(`review.unscored.${reason}.message`);
  useAnnouncement(`${title}. ${message}`);

  return (
    <Card variant="brand" style={styles.card}>
      <Text
        variant={hasScore ? "heading" : "title"}
        role="heading"
        align="center"
      >
        {title}
      </Text>
      {hasScore && (
        <>
          <Text variant="hero" align="center">
            {formatScore(result.score)}
          </Text>
          <ProgressBar value={result.score} />
        </>
      )}
      <Text align="center">{message}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: theme.spacing.xl },
});
