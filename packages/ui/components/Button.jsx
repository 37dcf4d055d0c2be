import { ActivityIndicator, StyleSheet } from "react-native";
import { theme } from "../constants/theme";
import { useColor } from "../hooks/usePalette";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const COLORS_BY_VARIANT = {
  primary: { fill: "primary", border: "primary", content: "onPrimary" },
  secondary: { fill: "transparent", border: "primary", content: "primary" },
  danger: { fill: "transparent", border: "danger", content: "danger" },
};
const DISABLED_COLORS = {
  fill: "disabledFill",
  border: "disabledFill",
  content: "disabledText",
};

/** While `isLoading` it shows a spinner and ignores presses. */
export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}) {
  const colorNames = isDisabled ? DISABLED_COLORS : COLORS_BY_VARIANT[variant];
  const backgroundColor = useColor(colorNames.fill);
  const borderColor = useColor(colorNames.border);
  const contentColor = useColor(colorNames.content);

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor, borderColor }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
      {icon && !isLoading && (
        <Icon icon={icon} color={colorNames.content} size={20} />
      )}
      <Text
        variant="heading"
        color={colorNames.content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && !isLoading && (
        <Icon icon={trailingIcon} color={colorNames.content} size={20} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.sm,
    minHeight: theme.sizes.control,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderWidth: theme.borderWidth.outline,
    borderRadius: theme.radius.button,
  },
  label: { flexShrink: 1 },
});
