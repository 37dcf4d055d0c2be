import { TextField } from "@rostrum/ui";
import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";

export default function NameField(fieldProps) {
  const { t } = useTranslation("account");

  return (
    <TextField
      name="displayName"
      label={t("fields.name")}
      icon={User}
      autoComplete="name"
      autoCapitalize="words"
      {...fieldProps}
    />
  );
}
