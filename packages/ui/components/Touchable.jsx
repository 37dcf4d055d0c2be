import { Pressable, StyleSheet } from "react-native";
import { theme } from "../constants/theme";

/** A `Pressable` with a role, the minimum target size and press feedback. */
export default function Touchable({
  role = "button",
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
  },
  pressed: { opacity: theme.opacity.pressed },
});
