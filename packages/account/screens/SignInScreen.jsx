import {
  EmailField,
  Notice,
  PasswordField,
  TextButton,
  useForm,
} from "@rostrum/ui";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import AuthLayout from "../components/AuthLayout";
import { useSignIn } from "../hooks/useAuth";
import { useAuthStore } from "../stores/authStore";
import { emailSchema, passwordSchema } from "../utils/fieldSchemas";

const validationSchema = object({
  email: emailSchema,
  password: passwordSchema,
});

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation("account");
  const signInMutation = useSignIn();
  const expiredEmail = useAuthStore((state) => state.expiredEmail);
  const passwordRef = useRef(null);

  const form = useForm({
    initialValues: { email: expiredEmail ?? "", password: "" },
    validationSchema,
    onSubmit: (values) => signInMutation.mutateAsync(values),
  });

  return (
    <AuthLayout
      form={form}
      title={t("app:name")}
      titleVariant="hero"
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
        labelAction={
          <TextButton
            label={t("signIn.forgotPassword")}
            onPress={() =>
              navigation.navigate("ResetEmail", { email: form.values.email })
            }
          />
        }
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </AuthLayout>
  );
}
