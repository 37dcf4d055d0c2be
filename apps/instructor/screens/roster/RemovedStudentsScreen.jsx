import { EmptyState, Screen, StackHeader } from "@rostrum/ui";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useTranslation } from "react-i18next";
import StudentSearchList from "../../components/roster/StudentSearchList";
import { useClass } from "../../hooks/classes/useClasses";

export default function RemovedStudentsScreen({ navigation, route }) {
  const { t } = useTranslation("roster");
  const { classId } = route.params;
  const { data: classRecord } = useClass(classId);

  return (
    <Screen
      header={
        <StackHeader title={t("removed.title")} subtitle={classRecord?.name} />
      }
    >
      <StudentSearchList
        classId={classId}
        status="removed"
        empty={
          <EmptyState
            icon={UserMinus}
            title={t("removed.emptyTitle")}
            message={t("removed.emptyMessage")}
            action={{ label: t("common:goBack"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
