import { EmailField, useForm } from "@rostrum/ui";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import AuthLayout from "../components/AuthLayout";
import NameField from "../components/NameField";
import NewPasswordField from "../components/NewPasswordField";
import { useSignUp } from "../hooks/useAuth";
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
  const signUpMutation = useSignUp();
  const emailRef = useRef(null);
  const passwordRef = useRef(null);

  const form = useForm({
    initialValues: { displayName: "", email: "", password: "" },
    validationSchema,
    fieldsByErrorCode: { email_taken: "email" },
    onSubmit: (values) => signUpMutation.mutateAsync(values),
  });

  return (
    <AuthLayout
      form={form}
      title={t("signUp.title")}
      message={t("app:tagline")}
      submitLabel={t("signUp.action")}
      link={{ label: t("signUp.signIn"), onPress: navigation.goBack }}
    >
      <NameField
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
      <NewPasswordField
        ref={passwordRef}
        name="password"
        label={t("fields.password")}
        onSubmitEditing={form.submitForm}
      />
    </AuthLayout>
  );
}
