import {
  FormScreen,
  Notice,
  PasswordField,
  showToast,
  StackHeader,
  useForm,
} from "@rostrum/ui";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import NewPasswordField from "../components/NewPasswordField";
import { useChangePassword } from "../hooks/useAuth";
import { newPasswordSchema, passwordSchema } from "../utils/fieldSchemas";

const validationSchema = object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation("account");
  const changeMutation = useChangePassword();
  const newPasswordRef = useRef(null);

  const form = useForm({
    initialValues: { currentPassword: "", newPassword: "" },
    validationSchema,
    fieldsByErrorCode: { wrong_password: "currentPassword" },
    async onSubmit(values) {
      await changeMutation.mutateAsync(values);
      showToast(t("changePassword.done"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      header={<StackHeader title={t("changePassword.title")} />}
      submitLabel={t("changePassword.action")}
    >
      <PasswordField
        name="currentPassword"
        label={t("fields.currentPassword")}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current.focus()}
      />
      <NewPasswordField
        ref={newPasswordRef}
        onSubmitEditing={form.submitForm}
      />
      <Notice message={t("changePassword.note")} />
    </FormScreen>
  );
}
