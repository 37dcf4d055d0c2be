import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";

/** Lays out its children horizontally. `gap` is a key of `theme.spacing`. */
export default function Row({
  gap = "sm",
  align = "center",
  justify,
  isWrapping = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        { gap: theme.spacing[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
});
