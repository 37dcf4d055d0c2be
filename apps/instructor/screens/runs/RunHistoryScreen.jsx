import { EmptyState, Screen, StackHeader } from "@rostrum/ui";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { useTranslation } from "react-i18next";
import PagedList from "../../components/PagedList";
import RunRow from "../../components/runs/RunRow";
import { useClass } from "../../hooks/classes/useClasses";
import { useRunHistory } from "../../hooks/runs/useRunLists";

export default function RunHistoryScreen({ navigation, route }) {
  const { classId, activityId } = route.params;
  const { t } = useTranslation("runs");
  const query = useRunHistory(classId, activityId);
  const className = useClass(classId).data?.name;

  return (
    <Screen
      header={<StackHeader title={t("history.title")} subtitle={className} />}
    >
      <PagedList
        query={query}
        variant="rows"
        renderItem={({ item }) => <RunRow run={item} />}
        empty={
          <EmptyState
            icon={ChartColumn}
            title={t("history.emptyTitle")}
            message={t("history.emptyMessage")}
            action={{
              label: t("history.emptyAction"),
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </Screen>
  );
}
