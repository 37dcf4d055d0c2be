import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import { PaletteContext } from "../hooks/usePalette";
import Touchable from "./Touchable";

/** `variant` is "outlined", "subtle" or "brand". A card with `onPress` must not contain another control. */
export default function Card({
  variant = "outlined",
  onPress,
  style,
  children,
  ...viewProps
}) {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      style={[styles.card, styles[variant], style]}
      {...viewProps}
    >
      <PaletteContext value={variant === "brand" ? "brand" : "light"}>
        {children}
      </PaletteContext>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.spacing.sm,
    padding: theme.spacing.lg - theme.borderWidth.outline,
    borderRadius: theme.radius.card,
    borderWidth: theme.borderWidth.outline,
    borderColor: theme.colors.brand,
  },
  outlined: { backgroundColor: theme.colors.surface },
  subtle: {
    padding: theme.spacing.lg - theme.borderWidth.thin,
    backgroundColor: theme.colors.surface,
    borderWidth: theme.borderWidth.thin,
    borderColor: theme.colors.divider,
  },
  brand: { backgroundColor: theme.colors.brand },
});
