import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { theme } from "../constants/theme";
import { useAndroidBack } from "../hooks/useAndroidBack";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { closeDialog } from "../stores/dialogStore";
import { normalizeSearchText } from "../utils/search";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import Field from "./Field";
import Input from "./Input";
import Text from "./Text";

function handleCancel() {
  closeDialog(false);
}

export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  requiredText = "",
}) {
  const { t } = useTranslation("common");
  const [typedText, setTypedText] = useState("");
  const inputLabel = t("typeToConfirm", { text: requiredText });
  useAnnouncement(`${title} ${message}`);

  useAndroidBack(handleCancel);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          // A flattened view is not its children's native parent, so the escape gesture would miss it.
          collapsable={false}
          onAccessibilityEscape={handleCancel}
          style={styles.dialog}
        >
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text>{message}</Text>
          {requiredText !== "" && (
            <Field label={inputLabel}>
              <Input
                label={inputLabel}
                value={typedText}
                onChangeText={setTypedText}
                autoCapitalize="none"
                autoCorrect={false}
              />
            </Field>
          )}
          <ButtonRow>
            <Button
              variant="secondary"
              label={cancelLabel ?? t("cancel")}
              onPress={handleCancel}
            />
            <Button
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              isDisabled={
                normalizeSearchText(typedText.trim()) !==
                normalizeSearchText(requiredText)
              }
              onPress={() => closeDialog(true)}
            />
          </ButtonRow>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: theme.colors.backdropTranslucent },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 2 * theme.spacing.xxl,
  },
  dialog: {
    gap: theme.spacing.lg,
    padding: theme.spacing.xl,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors.background,
  },
});
