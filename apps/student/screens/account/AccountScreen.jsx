import { Screen, HeaderBar } from "@rostrum/ui";
import { useTranslation } from "react-i18next";

export default function AccountScreen() {
  const { t } = useTranslation("app");
  return <Screen header={<HeaderBar title={t("tabs.account")} />} />;
}
