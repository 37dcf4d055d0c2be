import { TextField, useForm } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import AuthLayout from "../components/AuthLayout";
import ResendCodeButton from "../components/ResendCodeButton";
import { useVerifyResetCode } from "../hooks/useAuth";
import { resetCodeSchema } from "../utils/fieldSchemas";

const validationSchema = object({ code: resetCodeSchema });

export default function ResetCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation("account");
  const verifyMutation = useVerifyResetCode();

  const form = useForm({
    initialValues: { code: "" },
    validationSchema,
    fieldsByErrorCode: { wrong_reset_code: "code", reset_code_locked: "code" },
    async onSubmit({ code }) {
      await verifyMutation.mutateAsync({ email, code });
      navigation.navigate("ResetPassword", { email, code });
    },
  });

  return (
    <AuthLayout
      form={form}
      title={t("reset.code.title")}
      message={t("reset.code.message", { email })}
      submitLabel={t("reset.code.action")}
      link={{ label: t("reset.code.changeEmail"), onPress: navigation.goBack }}
    >
      <TextField
        name="code"
        label={t("fields.code")}
        isCode
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <ResendCodeButton email={email} />
    </AuthLayout>
  );
}
