import { AccountHeader, AccountSettings } from "@rostrum/account";
import { HeaderBar, Screen, ScrollContent } from "@rostrum/ui";
import { useTranslation } from "react-i18next";

export default function AccountScreen() {
  const { t } = useTranslation("app");

  return (
    <Screen header={<HeaderBar title={t("tabs.account")} />}>
      <ScrollContent>
        <AccountHeader />
        <AccountSettings />
      </ScrollContent>
    </Screen>
  );
}
