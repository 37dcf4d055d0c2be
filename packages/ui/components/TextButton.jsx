import { StyleSheet } from "react-native";
import { theme } from "../constants/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

export default function TextButton({
  label,
  onPress,
  icon,
  color = "primary",
  isDisabled = false,
  accessibilityLabel,
  style,
}) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.xs,
  },
  disabled: { opacity: theme.opacity.disabled },
  label: { flexShrink: 1 },
});
