import { StyleSheet } from "react-native";
import { theme } from "../constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `label` is the accessible name. */
export default function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled = false,
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  disabled: { opacity: theme.opacity.disabled },
});
