import {
  EmptyState,
  QueryList,
  Screen,
  Skeleton,
  StackHeader,
} from "@rostrum/ui";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { useTranslation } from "react-i18next";
import RunRow from "../../components/runs/RunRow";
import { useClass } from "../../hooks/classes/useClasses";
import { useRunHistory } from "../../hooks/runs/useRunLists";

export default function RunHistoryScreen({ navigation, route }) {
  const { classId, activityId } = route.params;
  const { t } = useTranslation("runs");
  const query = useRunHistory(classId, activityId);
  const className = useClass(classId).data?.name;

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <Screen
      header={<StackHeader title={t("history.title")} subtitle={className} />}
    >
      <QueryList
        query={query}
        items={query.data}
        variant="rows"
        renderItem={({ item }) => <RunRow run={item} />}
        onEndReached={handleEndReached}
        footer={query.isFetchingNextPage && <Skeleton variant="rows" />}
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
