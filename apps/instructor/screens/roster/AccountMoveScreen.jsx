import { EmptyState, Notice, Screen, StackHeader } from "@rostrum/ui";
import UserCheck from "lucide-react-native/icons/user-check";
import { useTranslation } from "react-i18next";
import StudentRow from "../../components/roster/StudentRow";
import StudentSearchList from "../../components/roster/StudentSearchList";
import { useMoveAccount } from "../../hooks/roster/useStudentActions";
import { useStudent } from "../../hooks/roster/useStudents";

export default function AccountMoveScreen({ navigation, route }) {
  const { t } = useTranslation("roster");
  const { classId, studentId } = route.params;
  const { data: source } = useStudent(classId, studentId);
  const moveMutation = useMoveAccount(classId, studentId);

  return (
    <Screen
      header={
        <StackHeader title={t("move.title")} subtitle={source?.accountEmail} />
      }
      offlineMessage={t("common:offlineFormBanner")}
    >
      <StudentSearchList
        classId={classId}
        isUnlinkedOnly
        header={<Notice message={t("move.instructions")} />}
        renderStudent={(student) => (
          <StudentRow
            student={student}
            trailing={undefined}
            disabled={moveMutation.isPending}
            onPress={() => moveMutation.runAction(student)}
          />
        )}
        empty={
          <EmptyState
            icon={UserCheck}
            title={t("move.emptyTitle")}
            message={t("move.emptyMessage")}
            action={{
              label: t("editor.addTitle"),
              onPress: () => navigation.navigate("StudentEditor", { classId }),
            }}
          />
        }
      />
    </Screen>
  );
}
