import { useNavigation } from "@react-navigation/native";
import { Button, useIsOnline } from "@rostrum/ui";
import Radio from "lucide-react-native/icons/radio";
import Zap from "lucide-react-native/icons/zap";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useLiveRun } from "../../hooks/runs/useRunLists";
import LaunchSheet from "./LaunchSheet";

/** Opens the launch panel, or returns to the class's live run while there is one. */
export default function LaunchActivityButton({ session }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const sheetRef = useRef(null);
  const isOnline = useIsOnline();
  const liveRun = useLiveRun(session.classId);

  return (
    <>
      {liveRun ? (
        <Button
          icon={Radio}
          label={t(`launch.returnTo.${liveRun.kind}`)}
          onPress={() =>
            navigation.navigate(
              "RunMonitor",
              { runId: liveRun.id },
              { pop: true },
            )
          }
        />
      ) : (
        <Button
          icon={Zap}
          label={t("launch.title")}
          isDisabled={!isOnline}
          onPress={() => sheetRef.current.open()}
        />
      )}
      <LaunchSheet
        ref={sheetRef}
        classId={session.classId}
        linkedActivityId={session.activityId}
      />
    </>
  );
}
