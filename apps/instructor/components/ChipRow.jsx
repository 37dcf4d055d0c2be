import { theme } from "@rostrum/ui";
import { StyleSheet, View } from "react-native";

/** Wraps chips without a row gap, because their touch targets already space the rows. */
export default function ChipRow(viewProps) {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.spacing.sm },
});
