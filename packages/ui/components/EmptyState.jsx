import { StyleSheet, useWindowDimensions, View } from "react-native";
import { theme } from "../constants/theme";
import BarsMotif from "./BarsMotif";
import Button from "./Button";
import Text from "./Text";

// Below this height, the full spacing pushes the action out of view.
const SHORT_SCREEN_HEIGHT = 700;

/** `action` holds the props of one `Button`. */
export default function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
  children,
}) {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  return (
    <View style={[styles.container, isShortScreen && styles.compact]}>
      <BarsMotif icon={icon} iconColor={iconColor} />
      <View style={styles.texts}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: theme.spacing.lg, paddingVertical: theme.spacing.xxl },
  compact: { gap: theme.spacing.sm, paddingVertical: theme.spacing.sm },
  texts: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
});
