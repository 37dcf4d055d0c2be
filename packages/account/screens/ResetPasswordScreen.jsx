import { showToast, useForm } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import AuthLayout from "../components/AuthLayout";
import NewPasswordField from "../components/NewPasswordField";
import { useResetPassword } from "../hooks/useAuth";
import { newPasswordSchema } from "../utils/fieldSchemas";

const validationSchema = object({ newPassword: newPasswordSchema });

export default function ResetPasswordScreen({ navigation, route }) {
  const { email, code } = route.params;
  const { t } = useTranslation("account");
  const resetMutation = useResetPassword();

  const form = useForm({
    initialValues: { newPassword: "" },
    validationSchema,
    async onSubmit({ newPassword }) {
      await resetMutation.mutateAsync({ email, code, newPassword });
      showToast(t("changePassword.done"));
    },
  });

  return (
    <AuthLayout
      form={form}
      title={t("reset.password.title")}
      message={t("changePassword.note")}
      submitLabel={t("reset.password.action")}
      link={{ label: t("reset.backToSignIn"), onPress: navigation.popToTop }}
    >
      <NewPasswordField onSubmitEditing={form.submitForm} />
    </AuthLayout>
  );
}
