import { signUp } from "@rostrum/api/resources/auth";
import { EmailField, PasswordField, TextField, useForm } from "@rostrum/ui";
import User from "lucide-react-native/icons/user";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import AuthLayout from "../components/AuthLayout";
import { useServices } from "../hooks/useServices";
import { saveCredentials } from "../stores/authStore";
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from "../utils/fieldSchemas";

const validationSchema = object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export default function SignUpScreen({ navigation }) {
  const { t } = useTranslation("account");
  const { secureStorage } = useServices();
  const emailRef = useRef(null);
  const passwordRef = useRef(null);

  const form = useForm({
    initialValues: { displayName: "", email: "", password: "" },
    validationSchema,
    fieldsByErrorCode: { email_taken: "email" },
    onSubmit: async (values) =>
      saveCredentials(secureStorage, await signUp(values)),
  });

  return (
    <AuthLayout
      form={form}
      title={t("signUp.title")}
      message={t("app:tagline")}
      submitLabel={t("signUp.action")}
      link={{ label: t("signUp.signIn"), onPress: navigation.goBack }}
    >
      <TextField
        name="displayName"
        label={t("fields.name")}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current.focus()}
      />
      <EmailField
        ref={emailRef}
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
        hint={t("fields.passwordHint")}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </AuthLayout>
  );
}
