import { StyleSheet } from "react-native";
import { theme } from "../constants/theme";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

/** `tone` is a key of `theme.tones`. Put it in a `Row` so that it keeps its own width. */
export default function Badge({ label, icon, tone = "info" }) {
  const { colorName, fill } = theme.tones[tone];

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon icon={icon} color={colorName} size={14} />}
      <Text
        variant="smallStrong"
        color={colorName}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.chip,
  },
  label: { flexShrink: 1 },
});
