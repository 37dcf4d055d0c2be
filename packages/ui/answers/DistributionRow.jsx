import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Badge from "../components/Badge";
import ChoiceLetter from "../components/ChoiceLetter";
import ProgressBar from "../components/ProgressBar";
import Row from "../components/Row";
import Text from "../components/Text";
import { theme } from "../constants/theme";
import { formatNumber, formatPercent, joinDetails } from "../utils/format";

const BAR_HEIGHT = 16;

function formatShare(count, total) {
  return joinDetails(
    formatNumber(count),
    total > 0 && formatPercent((100 * count) / total),
  );
}

/** `totals` holds the answer count of each round in `row.counts`. */
export default function DistributionRow({ row, totals, isKeyVisible }) {
  const { t } = useTranslation("answers");
  const isCorrect = isKeyVisible && row.isCorrect;
  const shares = row.counts.map((count, index) =>
    formatShare(count, totals[index]),
  );
  const isComparison = shares.length > 1;
  const latestColor = isCorrect ? "success" : "brand";
  const summary = [
    row.label,
    isCorrect && t("correct"),
    row.isOwn && t("ownAnswer"),
    ...shares,
  ];

  return (
    <Row
      accessible
      role="group"
      aria-label={summary.filter(Boolean).join(", ")}
      align="flex-start"
      gap="md"
    >
      {row.choiceIndex !== undefined && (
        <ChoiceLetter
          index={row.choiceIndex}
          tone={isCorrect ? "success" : "info"}
        />
      )}
      <View style={styles.column}>
        <Row align="flex-end">
          <Text variant="strong" style={styles.label}>
            {row.label}
          </Text>
          {!isComparison && <Text variant="caption">{shares[0]}</Text>}
        </Row>
        <Row gap="md" align="flex-start">
          {row.counts.map((count, index) => (
            <View key={index} style={styles.column}>
              <ProgressBar
                value={count}
                max={totals[index]}
                height={BAR_HEIGHT}
                color={index === totals.length - 1 ? latestColor : "accent"}
              />
              {isComparison && <Text variant="caption">{shares[index]}</Text>}
            </View>
          ))}
        </Row>
        {(isCorrect || row.isOwn) && (
          <Row isWrapping>
            {isCorrect && (
              <Badge tone="success" icon={Check} label={t("correct")} />
            )}
            {row.isOwn && <Badge label={t("ownAnswer")} />}
          </Row>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: theme.spacing.xs },
  label: { flex: 1 },
});
