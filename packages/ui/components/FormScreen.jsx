import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { theme } from "../constants/theme";
import { useDiscardConfirmation } from "../hooks/useDiscardConfirmation";
import { getFormMessage } from "../utils/getFormMessage";
import Button from "./Button";
import FormError from "./FormError";
import Screen from "./Screen";
import ScrollContent from "./ScrollContent";

/**
 * A screen for a `useForm` result, with a pinned submit button and the discard confirmation.
 * Navigating away inside the form's `onSubmit` needs no confirmation; elsewhere, set `canDiscard`.
 */
export default function FormScreen({
  form,
  submitLabel,
  submitIcon,
  isSubmitDisabled,
  secondaryAction,
  canDiscard = false,
  children,
  ...screenProps
}) {
  const { t } = useTranslation("common");
  useDiscardConfirmation(form.dirty && !form.isSubmitting && !canDiscard);

  const footer = (
    <>
      <FormError message={getFormMessage(form)} />
      <Button
        label={submitLabel}
        icon={submitIcon}
        onPress={form.handleSubmit}
        isLoading={form.isSubmitting}
        isDisabled={isSubmitDisabled}
      />
      {secondaryAction}
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen
        footer={footer}
        offlineMessage={t("offlineFormBanner")}
        {...screenProps}
      >
        <ScrollContent style={styles.content}>{children}</ScrollContent>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: theme.spacing.lg },
});
