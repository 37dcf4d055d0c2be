import { ScrollView, StyleSheet } from "react-native";
import { theme } from "../constants/theme";
import { useRefreshControl } from "../hooks/useRefreshControl";
import { useScrollToFocusedInput } from "../hooks/useScrollToFocusedInput";

/** A padded, scrolling screen body. */
export default function ScrollContent({ onRefresh, style, children }) {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollProps = useScrollToFocusedInput();

  return (
    <ScrollView
      {...scrollProps}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: theme.spacing.md,
    padding: theme.spacing.lg,
    paddingBottom: theme.spacing.xxl + theme.spacing.sm,
  },
});
