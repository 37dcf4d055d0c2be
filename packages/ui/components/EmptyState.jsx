import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import BarsMotif from "./BarsMotif";
import Button from "./Button";
import Text from "./Text";

/** `action` holds the props of one `Button`. */
export default function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
  children,
}) {
  return (
    <View style={styles.container}>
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
  texts: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
});
