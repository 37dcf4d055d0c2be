import { useServices } from "@rostrum/account";
import { Card, IconButton, showErrorToast, Text, theme } from "@rostrum/ui";
import Share from "lucide-react-native/icons/share";
import { StyleSheet, View } from "react-native";

/** A code to read out or share. `children` are further icon buttons. */
export default function CodeCard({
  label,
  code,
  shareLabel,
  shareMessage,
  children,
}) {
  const { sharing } = useServices();

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="caption">{label}</Text>
        <Text variant={children ? "prompt" : "code"} color="primary" selectable>
          {code}
        </Text>
      </View>
      <IconButton
        icon={Share}
        label={shareLabel}
        onPress={() => sharing.shareText(shareMessage).catch(showErrorToast)}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    paddingRight: theme.spacing.xs,
  },
  texts: { flex: 1 },
});
