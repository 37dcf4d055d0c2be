import { Screen, ScrollContent, StackHeader } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import CodeForm from "../../components/checkIn/CodeForm";

export default function CodeEntryScreen({ navigation }) {
  const { t } = useTranslation("checkIn");

  return (
    <Screen
      header={<StackHeader title={t("code.title")} />}
      offlineMessage={t("common:liveNeedsConnection")}
    >
      <ScrollContent>
        <CodeForm
          autoFocus
          onResult={(result) => navigation.replace("CheckInResult", result)}
        />
      </ScrollContent>
    </Screen>
  );
}
