import { hasQueryContent, PlaceholderScreen, StackHeader } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import LaunchForm from "../../components/runs/LaunchForm";
import { useActivity } from "../../hooks/library/useActivities";

export default function RunLaunchScreen({ route }) {
  const { activityId, pacing } = route.params;
  const { t } = useTranslation("runs");
  const query = useActivity(activityId);
  const header = (
    <StackHeader title={t("launch.title")} subtitle={query.data?.className} />
  );

  if (hasQueryContent(query)) {
    return (
      <LaunchForm
        header={header}
        activity={query.data}
        initialPacing={pacing}
      />
    );
  }
  return <PlaceholderScreen skeleton="cards" query={query} header={header} />;
}
