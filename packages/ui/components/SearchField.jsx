import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";
import Input from "./Input";

/** `label` is both the placeholder and the accessible name. */
export default function SearchField({ label, value, onChangeText, trailing }) {
  const { t } = useTranslation("common");

  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      trailing={
        <>
          {value !== "" && (
            <IconButton
              icon={X}
              color="muted"
              label={t("clearSearch")}
              onPress={() => onChangeText("")}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
