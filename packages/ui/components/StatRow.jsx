import { StyleSheet, useWindowDimensions, View } from "react-native";
import { theme } from "../constants/theme";
import Row from "./Row";
import Text from "./Text";

// The window width that three labels need at the default text size.
const MIN_WINDOW_WIDTH = 320;

/**
 * Shows large figures side by side, or one per line when the system text size is too large for that.
 * `stats` are `{ label, value }` with formatted values.
 */
export default function StatRow({ stats }) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < MIN_WINDOW_WIDTH * fontScale;

  return (
    <Row align="flex-start" isWrapping>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isStacked ? styles.line : styles.column}
        >
          <Text variant="figure">{value}</Text>
          <Text variant="caption" style={isStacked && styles.lineLabel}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  line: {
    flexDirection: "row-reverse",
    alignItems: "center",
    gap: theme.spacing.md,
    width: "100%",
  },
  lineLabel: { flex: 1 },
});
