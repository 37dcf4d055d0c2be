import { useNavigation } from "@react-navigation/native";
import { IconButton } from "@rostrum/ui";
import MonitorUp from "lucide-react-native/icons/monitor-up";
import { useTranslation } from "react-i18next";

export default function DisplayButton({ classId }) {
  const { t } = useTranslation("display");
  const navigation = useNavigation();

  return (
    <IconButton
      icon={MonitorUp}
      label={t("title")}
      onPress={() => navigation.navigate("Displays", { classId })}
    />
  );
}
