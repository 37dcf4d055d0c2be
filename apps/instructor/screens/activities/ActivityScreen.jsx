import {
  hasQueryContent,
  PlaceholderScreen,
  QueryView,
  Screen,
  StackHeader,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import ActivityMenu from "../../components/activities/ActivityMenu";
import ActivityOverview from "../../components/activities/ActivityOverview";
import PublishButton from "../../components/activities/PublishButton";
import { useActivity } from "../../hooks/library/useActivities";

export default function ActivityScreen({ route }) {
  const { t } = useTranslation("activities");
  const query = useActivity(route.params.activityId);

  if (!hasQueryContent(query)) {
    return (
      <PlaceholderScreen
        skeleton="cards"
        header={<StackHeader title={t("activity")} />}
        query={query}
      />
    );
  }

  const activity = query.data;
  const isListed = activity.classId !== null && activity.state !== "draft";

  return (
    <Screen
      header={
        <StackHeader
          title={t(`common:activityKind.${activity.kind}`)}
          subtitle={activity.className ?? t("noClass")}
          actions={
            activity.role === "owner" && <ActivityMenu activity={activity} />
          }
        />
      }
      footer={
        !isListed &&
        !activity.classArchived && <PublishButton activity={activity} />
      }
    >
      <QueryView query={query}>
        {() => <ActivityOverview activity={activity} isListed={isListed} />}
      </QueryView>
    </Screen>
  );
}
