import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useTranslation } from "react-i18next";
import HeaderBar from "./HeaderBar";
import IconButton from "./IconButton";

export default function StackHeader({
  title,
  subtitle,
  actions,
  backIcon = ArrowLeft,
}) {
  const { t } = useTranslation("common");
  const navigation = useNavigation();

  return (
    <HeaderBar
      title={title}
      titleVariant="subtitle"
      subtitle={subtitle}
      leading={
        <IconButton
          icon={backIcon}
          label={t("back")}
          onPress={navigation.goBack}
        />
      }
      actions={actions}
    />
  );
}
