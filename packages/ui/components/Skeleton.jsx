import times from "lodash/times";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import Card from "./Card";
import Row from "./Row";

const COUNTS_BY_VARIANT = {
  card: { cardCount: 1 },
  cards: { cardCount: 4 },
  rows: { rowCount: 7 },
  detail: { cardCount: 1, rowCount: 5 },
  form: { fieldCount: 4 },
};

/** `variant` is "card", "cards", "rows", "detail" (one card above rows) or "form". */
export default function Skeleton({ variant = "cards" }) {
  const { t } = useTranslation("common");
  const {
    cardCount = 0,
    rowCount = 0,
    fieldCount = 0,
  } = COUNTS_BY_VARIANT[variant];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={styles.container}
    >
      {times(cardCount, (index) => (
        <Card key={index} variant="subtle" style={styles.container}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </Card>
      ))}
      {times(rowCount, (index) => (
        <Row key={index} gap="md" style={styles.row}>
          <View style={styles.rowLines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
          <View style={styles.badge} />
        </Row>
      ))}
      {times(fieldCount, (index) => (
        <View key={index} style={styles.field}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.input} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: theme.spacing.md },
  row: { paddingVertical: theme.spacing.xs },
  rowLines: { flex: 1, gap: theme.spacing.sm },
  field: { gap: theme.spacing.sm, paddingVertical: theme.spacing.xs },
  input: {
    height: theme.sizes.control,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors.divider,
  },
  badge: {
    width: 64,
    height: 24,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.divider,
  },
  line: {
    height: 10,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.divider,
  },
  titleLine: { width: "60%", height: 16 },
  shortLine: { width: "35%" },
});
