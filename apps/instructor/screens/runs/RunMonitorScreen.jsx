import { useIsFocused } from "@react-navigation/native";
import { hasQueryContent, PlaceholderScreen, StackHeader } from "@rostrum/ui";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import LiveMonitor from "../../components/runs/LiveMonitor";
import SelfPacedMonitor from "../../components/runs/SelfPacedMonitor";
import { useRun } from "../../hooks/runs/useRun";

export default function RunMonitorScreen({ navigation, route }) {
  const { runId } = route.params;
  const { t } = useTranslation("runs");
  const query = useRun(runId);
  const isFocused = useIsFocused();
  const hasEnded = Boolean(query.data?.endedAt);

  useEffect(() => {
    if (hasEnded && isFocused) navigation.replace("RunResults", { runId });
  }, [hasEnded, isFocused, navigation, runId]);

  if (!hasQueryContent(query)) {
    return (
      <PlaceholderScreen
        query={query}
        header={<StackHeader title={t("monitor.title")} />}
        offlineMessage={t("common:liveNeedsConnection")}
      />
    );
  }
  return query.data.pacing === "live" ? (
    <LiveMonitor query={query} />
  ) : (
    <SelfPacedMonitor query={query} />
  );
}
