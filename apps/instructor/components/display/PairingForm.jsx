import {
  Button,
  Card,
  defineCode,
  FormError,
  Text,
  TextField,
  useForm,
} from "@rostrum/ui";
import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";

const PAIRING_CODE_LENGTH = 6;

/** `onSubmit` receives `{ pairingCode }`. */
export default function PairingForm({ pageUrl, onSubmit }) {
  const { t } = useTranslation("display");
  const form = useForm({
    initialValues: { pairingCode: "" },
    validationSchema: object({
      pairingCode: defineCode(PAIRING_CODE_LENGTH, () =>
        t("pair.codeRequired"),
      ),
    }),
    fieldsByErrorCode: { wrong_pairing_code: "pairingCode" },
    onSubmit,
  });

  return (
    <FormikProvider value={form}>
      <Card>
        <Text variant="caption">{t("pair.openPage")}</Text>
        <Text variant="subtitle" selectable>
          {pageUrl}
        </Text>
      </Card>
      <TextField
        name="pairingCode"
        label={t("pair.code")}
        hint={t("pair.codeHint")}
        isCode
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <FormError message={form.status} />
      <Button
        label={t("pair.action")}
        isLoading={form.isSubmitting}
        onPress={form.handleSubmit}
      />
    </FormikProvider>
  );
}
