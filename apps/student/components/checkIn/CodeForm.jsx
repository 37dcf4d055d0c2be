import {
  Button,
  defineCode,
  Field,
  FormError,
  Input,
  useForm,
} from "@rostrum/ui";
import { t as translate } from "i18next";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useCheckIn } from "../../hooks/checkIn/useCheckIn";

const CODE_LENGTH = 6;

const validationSchema = object({
  fallbackCode: defineCode(CODE_LENGTH, () =>
    translate("checkIn:code.incomplete"),
  ),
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

  const { fallbackCode } = form.values;
  const { handleSubmit } = form;

  useEffect(() => {
    if (fallbackCode.length === CODE_LENGTH) handleSubmit();
  }, [fallbackCode, handleSubmit]);

  function handleChangeText(text) {
    form.setFieldValue(
      "fallbackCode",
      text.replace(/\D/g, "").slice(0, CODE_LENGTH),
    );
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
          value={fallbackCode}
          onChangeText={handleChangeText}
          onSubmitEditing={() => handleSubmit()}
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
        onPress={handleSubmit}
        isLoading={form.isSubmitting}
      />
    </>
  );
}
