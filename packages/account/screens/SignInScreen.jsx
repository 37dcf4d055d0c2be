import { signIn } from "@rostrum/api/resources/auth";
import { EmailField, Notice, PasswordField, useForm } from "@rostrum/ui";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import AuthLayout from "../components/AuthLayout";
import { useServices } from "../hooks/useServices";
import { saveCredentials, useAuthStore } from "../stores/authStore";
import { emailSchema, passwordSchema } from "../utils/fieldSchemas";

const validationSchema = object({
  email: emailSchema,
  password: passwordSchema,
});

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation("account");
  const { secureStorage } = useServices();
  const expiredEmail = useAuthStore((state) => state.expiredEmail);
  const passwordRef = useRef(null);

  const form = useForm({
    initialValues: { email: expiredEmail ?? "", password: "" },
    validationSchema,
    onSubmit: async (values) =>
      saveCredentials(secureStorage, await signIn(values)),
  });

  return (
    <AuthLayout
      form={form}
      title={t("app:name")}
      message={t("app:tagline")}
      submitLabel={t("signIn.action")}
      link={{
        label: t("signIn.createAccount"),
        onPress: () => navigation.navigate("SignUp"),
      }}
    >
      {expiredEmail !== null && <Notice message={t("signIn.expired")} />}
      <EmailField
        name="email"
        label={t("fields.email")}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        name="password"
        label={t("fields.password")}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </AuthLayout>
  );
}
