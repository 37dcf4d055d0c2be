import { useServerTime } from "@rostrum/api";
import {
  MS_PER_SECOND,
  showErrorToast,
  showToast,
  Text,
  TextButton,
  theme,
} from "@rostrum/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRequestResetCode } from "../hooks/useAuth";

// A new code replaces the previous one, so the first email gets time to arrive.
const COOLDOWN_MS = 60 * MS_PER_SECOND;

export default function ResendCodeButton({ email }) {
  const { t } = useTranslation("account");
  const requestMutation = useRequestResetCode();
  const nowMs = useServerTime(MS_PER_SECOND);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingSeconds = Math.ceil(
    (sentAtMs + COOLDOWN_MS - nowMs) / MS_PER_SECOND,
  );

  function handleSent() {
    setSentAtMs(nowMs);
    showToast(t("reset.code.resent"));
  }

  return (
    <View style={styles.container}>
      {remainingSeconds > 0 ? (
        <Text variant="caption" align="center">
          {t("reset.code.cooldown", { seconds: remainingSeconds })}
        </Text>
      ) : (
        <TextButton
          label={t("reset.code.resend")}
          isDisabled={requestMutation.isPending}
          onPress={() =>
            requestMutation.mutate(
              { email },
              { onSuccess: handleSent, onError: showErrorToast },
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: theme.sizes.touchTarget,
    justifyContent: "center",
    marginVertical: -theme.spacing.sm,
  },
});
