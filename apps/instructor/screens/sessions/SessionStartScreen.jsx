import {
  EmptyState,
  hasQueryContent,
  QueryView,
  Screen,
  StackHeader,
} from "@rostrum/ui";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import SessionStartForm from "../../components/sessions/SessionStartForm";
import { useClasses } from "../../hooks/classes/useClasses";

export default function SessionStartScreen({ navigation, route }) {
  const classId = route.params?.classId;
  const { t } = useTranslation("sessions");
  const query = useClasses();
  const header = <StackHeader title={t("start.title")} />;
  const classes = hasQueryContent(query)
    ? query.data.items.filter(({ id }) => !classId || id === classId)
    : [];

  if (classes.length > 0) {
    return <SessionStartForm header={header} classes={classes} />;
  }

  return (
    <Screen header={header} offlineMessage={t("common:liveNeedsConnection")}>
      <QueryView query={query} skeleton="cards">
        {() => (
          <EmptyState
            icon={GraduationCap}
            title={t("start.emptyTitle")}
            message={t("start.emptyMessage")}
            action={{
              icon: Plus,
              label: t("start.emptyAction"),
              onPress: () => navigation.replace("ClassEditor"),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
