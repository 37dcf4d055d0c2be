import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { theme } from "../constants/theme";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";
import TextButton from "./TextButton";

const ICONS_BY_TONE = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** An inline message. `action` is `{ label, onPress }`. */
export default function Notice({
  message,
  tone = "info",
  icon = ICONS_BY_TONE[tone],
  action,
  style,
}) {
  const { colorName, fill } = theme.tones[tone];

  return (
    <Row
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon icon={icon} color={colorName} size={20} />
      <Text variant="label" color={colorName} style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={action.onPress}
          color="brandDark"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.input,
  },
  message: { flex: 1, paddingVertical: theme.spacing.md },
});
