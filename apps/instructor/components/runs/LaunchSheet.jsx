import { useNavigation } from "@react-navigation/native";
import { Sheet } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import LaunchPanel from "./LaunchPanel";

/** `ref` is a ref object. */
export default function LaunchSheet({ ref, classId, linkedActivityId }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();

  async function handleLaunched(run) {
    await ref.current.close();
    navigation.navigate("RunMonitor", { runId: run.id });
  }

  return (
    <Sheet ref={ref} title={t("launch.title")}>
      <LaunchPanel
        classId={classId}
        linkedActivityId={linkedActivityId}
        onLaunched={handleLaunched}
      />
    </Sheet>
  );
}
