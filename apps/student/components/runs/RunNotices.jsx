import { useNavigation } from "@react-navigation/native";
import { Notice } from "@rostrum/ui";
import VenetianMask from "lucide-react-native/icons/venetian-mask";
import { useTranslation } from "react-i18next";

/** The check-in requirement and anonymity notices of a run. */
export default function RunNotices({ state }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();

  return (
    <>
      {state.needsCheckIn && (
        <Notice
          tone="warning"
          message={t("checkedInOnly")}
          action={{
            label: t("checkIn"),
            onPress: () => navigation.popTo("Home", { screen: "Scan" }),
          }}
        />
      )}
      {state.run.anonymous && (
        <Notice icon={VenetianMask} message={t("anonymous")} />
      )}
    </>
  );
}
