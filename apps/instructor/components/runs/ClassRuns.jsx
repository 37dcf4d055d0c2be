import { useNavigation } from "@react-navigation/native";
import { Button, ButtonRow } from "@rostrum/ui";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useClass } from "../../hooks/classes/useClasses";
import { useRuns } from "../../hooks/runs/useRunLists";
import LaunchSheet from "./LaunchSheet";
import RunGroup from "./RunGroup";

export default function ClassRuns({ classId }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const sheetRef = useRef(null);
  const query = useRuns(classId, { state: "open" });
  const isArchived = useClass(classId).data?.archived;
  const hasLiveRun = query.data?.items.some((run) => run.pacing === "live");

  return (
    <>
      <RunGroup query={query} />
      <ButtonRow>
        {!isArchived && !hasLiveRun && (
          <Button
            variant="secondary"
            label={t("launch.shortLabel")}
            onPress={() => sheetRef.current.open()}
          />
        )}
        <Button
          variant="secondary"
          label={t("history.title")}
          onPress={() => navigation.navigate("RunHistory", { classId })}
        />
      </ButtonRow>
      <LaunchSheet ref={sheetRef} classId={classId} />
    </>
  );
}
