import { Screen } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import TabHeader from "../../components/TabHeader";

export default function LibraryScreen() {
  const { t } = useTranslation("app");
  return <Screen header={<TabHeader title={t("tabs.library")} />} />;
}
