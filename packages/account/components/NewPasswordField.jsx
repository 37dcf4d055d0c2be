import { PasswordField } from "@rostrum/ui";
import { useTranslation } from "react-i18next";

export default function NewPasswordField(fieldProps) {
  const { t } = useTranslation("account");

  return (
    <PasswordField
      name="newPassword"
      label={t("fields.newPassword")}
      hint={t("fields.passwordHint")}
      autoComplete="new-password"
      enterKeyHint="go"
      {...fieldProps}
    />
  );
}
