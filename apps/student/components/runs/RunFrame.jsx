import { useServices } from "@rostrum/account";
import { useIsSocketDisconnected } from "@rostrum/api";
import { Screen, ScrollContent, StackHeader } from "@rostrum/ui";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

/** The layout of an open run, with keep-awake and the connection banner. */
export default function RunFrame({ run, footer, children }) {
  const { t } = useTranslation("runs");
  const { useKeepAwake } = useServices();
  const isDisconnected = useIsSocketDisconnected();
  const isLive = run?.pacing === "live";
  useKeepAwake();

  return (
    <Screen
      header={
        <StackHeader
          backIcon={X}
          title={run?.title ?? t("title")}
          subtitle={run?.className}
        />
      }
      footer={footer}
      offlineMessage={
        isLive ? t("common:liveNeedsConnection") : t("needsConnection")
      }
      isDisconnected={isLive && isDisconnected}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
