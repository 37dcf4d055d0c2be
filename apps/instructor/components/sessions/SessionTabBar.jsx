import { TabBar } from "@rostrum/ui";
import maxBy from "lodash/maxBy";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { useClasses } from "../../hooks/classes/useClasses";

/** The center button returns to the newest live session, or starts one. */
export default function SessionTabBar(tabBarProps) {
  const { t } = useTranslation("sessions");
  const { navigation } = tabBarProps;
  const classes = useClasses().data?.items ?? [];
  const liveSession = maxBy(
    classes.map((classRecord) => classRecord.liveSession),
    "startedAt",
  );

  const centerButton = liveSession
    ? {
        label: t("tabBar.live"),
        accessibilityLabel: t("tabBar.returnToLive"),
        onPress: () =>
          navigation.navigate("LiveSession", { sessionId: liveSession.id }),
      }
    : {
        label: t("tabBar.start"),
        accessibilityLabel: t("tabBar.startSession"),
        onPress: () => navigation.navigate("SessionStart"),
      };

  return (
    <TabBar {...tabBarProps} centerButton={{ icon: QrCode, ...centerButton }} />
  );
}
