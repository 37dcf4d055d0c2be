import { PlaceholderScreen, StackHeader } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import StudentForm from "../../components/roster/StudentForm";
import { useStudent } from "../../hooks/roster/useStudents";

export default function StudentEditorScreen({ route }) {
  const { t } = useTranslation("roster");
  const { classId, studentId } = route.params;
  const query = useStudent(classId, studentId);

  if (studentId && !query.data) {
    return (
      <PlaceholderScreen
        skeleton="form"
        header={<StackHeader title={t("editor.editTitle")} />}
        query={query}
      />
    );
  }
  return <StudentForm classId={classId} student={query.data} />;
}
