import { Icon, Text, theme } from "@rostrum/ui";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

/** Replaces the codes while no current one is available. */
export default function CodePlaceholder({ minHeight, hasFailed }) {
  const { t } = useTranslation("sessions");

  return (
    <View style={[styles.placeholder, { minHeight }]}>
      {hasFailed ? (
        <>
          <Icon icon={WifiOff} size={44} />
          <Text variant="heading" align="center">
            {t("live.codePaused")}
          </Text>
          <Text color="muted" align="center">
            {t("live.codePausedMessage")}
          </Text>
        </>
      ) : (
        <ActivityIndicator
          accessible
          accessibilityLabel={t("common:loading")}
          size="large"
          color={theme.colors.accent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.md,
    padding: theme.spacing.xl,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors.brandDark,
  },
});
