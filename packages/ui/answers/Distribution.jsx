import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Notice from "../components/Notice";
import Row from "../components/Row";
import Text from "../components/Text";
import { theme } from "../constants/theme";
import { formatNumber } from "../utils/format";
import DistributionRow from "./DistributionRow";
import { getDistributionRows } from "./getDistributionRows";

// The width of a `ChoiceLetter` and the gap after it.
const LETTER_INSET = 48;

/** Draws `question.distribution`, beside `question.previousDistribution` when the question was asked again. */
export default function Distribution({
  question,
  ownResponse,
  isKeyVisible = true,
}) {
  const { t } = useTranslation("answers");
  const { distribution, previousDistribution, roundNumber } = question;
  if (distribution.isWithheld) {
    return <Notice icon={EyeOff} message={t("withheld")} />;
  }

  const isComparison = previousDistribution?.isWithheld === false;
  const distributions = isComparison
    ? [previousDistribution, distribution]
    : [distribution];
  const totals = distributions.map(({ answeredCount }) => answeredCount);
  const rows = getDistributionRows({ question, distributions, ownResponse });

  return (
    <View style={styles.container}>
      {distribution.mean !== null && (
        <Row align="baseline" isWrapping>
          <Text variant="figure">{formatNumber(distribution.mean)}</Text>
          <Text variant="caption">{t("meanRating")}</Text>
        </Row>
      )}
      {isComparison && (
        <Row
          gap="md"
          align="flex-start"
          style={question.choices.length > 0 && styles.inset}
        >
          {totals.map((total, index) => (
            <View key={index} style={styles.column}>
              <Text variant="heading">
                {t("round", { number: roundNumber - 1 + index })}
              </Text>
              <Text variant="caption">
                {t("answerCount", { count: total })}
              </Text>
            </View>
          ))}
        </Row>
      )}
      {rows.map((row) => (
        <DistributionRow
          key={row.key}
          row={row}
          totals={totals}
          isKeyVisible={isKeyVisible}
        />
      ))}
      {rows.length === 0 && <Text color="muted">{t("noAnswers")}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: theme.spacing.lg, paddingVertical: theme.spacing.xs },
  inset: { marginLeft: LETTER_INSET },
  column: { flex: 1 },
});
