import { useNavigation } from "@react-navigation/native";
import { Button, ButtonRow, Section, TextButton } from "@rostrum/ui";
import Clock from "lucide-react-native/icons/clock";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { useRuns } from "../../hooks/runs/useRunLists";
import RunGroup from "./RunGroup";

const RECENT_RUN_COUNT = 3;

export default function ActivityRuns({ activity }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const { id: activityId, classId } = activity;
  const query = useRuns(classId, { activityId, limit: RECENT_RUN_COUNT });
  const openLaunch = (pacing) =>
    navigation.navigate("RunLaunch", { activityId, pacing });

  return (
    <>
      {!activity.classArchived && (
        <ButtonRow>
          <Button
            icon={Play}
            label={t("launch.runLive")}
            onPress={() => openLaunch("live")}
          />
          <Button
            variant="secondary"
            icon={Clock}
            label={t("launch.selfPaced")}
            onPress={() => openLaunch("self_paced")}
          />
        </ButtonRow>
      )}
      <Section
        title={t("list.activityTitle")}
        action={
          query.data?.nextCursor && (
            <TextButton
              label={t("list.seeAll")}
              onPress={() =>
                navigation.navigate("RunHistory", { classId, activityId })
              }
            />
          )
        }
      >
        <RunGroup query={query} emptyMessage={t("list.activityEmpty")} />
      </Section>
    </>
  );
}
