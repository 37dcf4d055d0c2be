import { StyleSheet } from "react-native";
import { theme } from "../constants/theme";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";
import Touchable from "./Touchable";

/** `role` is "button", "radio" or "checkbox"; the last two expose `isSelected` as checked. */
export default function Chip({
  label,
  onPress,
  isSelected = false,
  trailingIcon,
  role = "button",
  accessibilityLabel,
}) {
  const color = isSelected ? "background" : "brand";

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, isSelected && styles.selected]}
      >
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon
            icon={trailingIcon}
            color={color}
            size={theme.sizes.smallIcon}
          />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: 280 },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: theme.borderWidth.thin,
    borderColor: theme.colors.brand,
    borderRadius: theme.radius.chip,
  },
  selected: { backgroundColor: theme.colors.brand },
  label: { flexShrink: 1 },
});
