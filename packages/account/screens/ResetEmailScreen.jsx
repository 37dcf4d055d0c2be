import { EmailField, useForm } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import AuthLayout from "../components/AuthLayout";
import { useRequestResetCode } from "../hooks/useAuth";
import { emailSchema } from "../utils/fieldSchemas";

const validationSchema = object({ email: emailSchema });

export default function ResetEmailScreen({ navigation, route }) {
  const { t } = useTranslation("account");
  const requestMutation = useRequestResetCode();

  const form = useForm({
    initialValues: { email: route.params.email },
    validationSchema,
    async onSubmit({ email }) {
      await requestMutation.mutateAsync({ email });
      navigation.navigate("ResetCode", { email });
    },
  });

  return (
    <AuthLayout
      form={form}
      title={t("reset.email.title")}
      message={t("reset.email.message")}
      submitLabel={t("reset.email.action")}
      link={{ label: t("reset.backToSignIn"), onPress: navigation.popToTop }}
    >
      <EmailField
        name="email"
        label={t("fields.email")}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </AuthLayout>
  );
}
