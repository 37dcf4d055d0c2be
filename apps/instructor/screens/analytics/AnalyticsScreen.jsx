import { EmptyState, QueryView, Screen } from "@rostrum/ui";
import ChartLine from "lucide-react-native/icons/chart-line";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import AnalyticsDashboard from "../../components/analytics/AnalyticsDashboard";
import TabHeader from "../../components/TabHeader";
import { useArchivedClasses, useClasses } from "../../hooks/classes/useClasses";

export default function AnalyticsScreen({ navigation }) {
  const { t } = useTranslation("analytics");
  const classesQuery = useClasses();
  const archivedClasses = useArchivedClasses().data?.items ?? [];
  const classes = classesQuery.data
    ? [...classesQuery.data.items, ...archivedClasses]
    : [];

  return (
    <Screen header={<TabHeader title={t("app:tabs.analytics")} />}>
      {classes.length > 0 ? (
        <AnalyticsDashboard classes={classes} />
      ) : (
        <QueryView query={classesQuery} skeleton="cards">
          {() => (
            <EmptyState
              icon={ChartLine}
              title={t("noClasses.title")}
              message={t("noClasses.message")}
              action={{
                icon: Plus,
                label: t("noClasses.action"),
                onPress: () => navigation.navigate("ClassEditor", {}),
              }}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
