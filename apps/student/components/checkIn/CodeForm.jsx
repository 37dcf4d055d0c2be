import { Button, Field, FormError, Input, useForm } from "@rostrum/ui";
import { t as translate } from "i18next";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { useCheckIn } from "../../hooks/checkIn/useCheckIn";

const CODE_LENGTH = 6;

const getIncompleteMessage = () => translate("checkIn:code.incomplete");
const validationSchema = object({
  fallbackCode: string()
    .required(getIncompleteMessage)
    .length(CODE_LENGTH, getIncompleteMessage),
});

/** Submits as soon as the sixth digit is typed. */
export default function CodeForm({ onResult, autoFocus = false }) {
  const { t } = useTranslation("checkIn");
  const submitCheckIn = useCheckIn();
  const form = useForm({
    initialValues: { fallbackCode: "" },
    validationSchema,
    validateOnChange: false,
    onSubmit: async (values) => onResult(await submitCheckIn(values)),
  });

  async function handleChangeText(text) {
    const fallbackCode = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (fallbackCode === form.values.fallbackCode) return;
    await form.setFieldValue("fallbackCode", fallbackCode);
    if (fallbackCode.length === CODE_LENGTH) form.handleSubmit();
  }

  return (
    <>
      <Field
        label={t("code.label")}
        hint={t("code.hint")}
        error={form.errors.fallbackCode}
      >
        <Input
          isCode
          label={t("code.label")}
          value={form.values.fallbackCode}
          onChangeText={handleChangeText}
          onSubmitEditing={() => form.handleSubmit()}
          isInvalid={Boolean(form.errors.fallbackCode)}
          inputMode="numeric"
          enterKeyHint="done"
          autoComplete="off"
          autoFocus={autoFocus}
        />
      </Field>
      <FormError message={form.status} />
      <Button
        label={t("code.submit")}
        onPress={form.handleSubmit}
        isLoading={form.isSubmitting}
      />
    </>
  );
}
