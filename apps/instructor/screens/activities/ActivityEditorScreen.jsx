import { PlaceholderScreen, StackHeader } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import ActivityForm from "../../components/activities/ActivityForm";
import { useActivity } from "../../hooks/library/useActivities";

export default function ActivityEditorScreen({ route }) {
  const { t } = useTranslation("activities");
  const { activityId, classId } = route.params ?? {};
  const query = useActivity(activityId);
  const header = (
    <StackHeader title={activityId ? t("editor.title") : t("new")} />
  );

  if (activityId && !query.data) {
    return <PlaceholderScreen skeleton="form" header={header} query={query} />;
  }
  return (
    <ActivityForm
      activity={query.data}
      defaultClassId={classId}
      header={header}
    />
  );
}
