import {
  formatPercent,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  StackHeader,
} from "@rostrum/ui";
import ChartLine from "lucide-react-native/icons/chart-line";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import EnrollmentAction from "../../components/roster/EnrollmentAction";
import LinkedAccountSection from "../../components/roster/LinkedAccountSection";
import StudentSummary from "../../components/roster/StudentSummary";
import { useClass } from "../../hooks/classes/useClasses";
import { useStudent } from "../../hooks/roster/useStudents";
import { canEditClass } from "../../utils/classes/canEditClass";

export default function StudentScreen({ navigation, route }) {
  const { t } = useTranslation("roster");
  const { classId, studentId } = route.params;
  const { data: classRecord } = useClass(classId);
  const query = useStudent(classId, studentId);
  const canEdit = canEditClass(classRecord) && Boolean(query.data);

  const editButton = canEdit && (
    <IconButton
      icon={Pencil}
      label={t("editor.editTitle")}
      onPress={() =>
        navigation.navigate("StudentEditor", { classId, studentId })
      }
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t("student.title")}
          subtitle={classRecord?.name}
          actions={editButton}
        />
      }
      footer={canEdit && <EnrollmentAction student={query.data} />}
    >
      <QueryView query={query}>
        {(student) => (
          <>
            <StudentSummary student={student} />
            {student.status === "enrolled" && (
              <ListGroup>
                <ListRow
                  icon={ChartLine}
                  title={t("student.analytics")}
                  subtitle={
                    student.attendanceRate === null
                      ? t("student.noAttendance")
                      : t("student.attendance", {
                          rate: formatPercent(student.attendanceRate),
                        })
                  }
                  onPress={() =>
                    navigation.navigate("StudentAnalytics", {
                      classId,
                      studentId,
                    })
                  }
                />
              </ListGroup>
            )}
            <LinkedAccountSection student={student} canEdit={canEdit} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
