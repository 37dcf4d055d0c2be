import { Button } from "@rostrum/ui";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import {
  useRemoveStudent,
  useRestoreStudent,
} from "../../hooks/roster/useStudentActions";

/** Removes an enrolled student, or restores a removed one. */
export default function EnrollmentAction({ student }) {
  const { t } = useTranslation("roster");
  const removeMutation = useRemoveStudent(student);
  const restoreMutation = useRestoreStudent(student);

  if (student.status === "removed") {
    return (
      <Button
        icon={UserPlus}
        label={t("removed.restore")}
        isLoading={restoreMutation.isPending}
        onPress={restoreMutation.runAction}
      />
    );
  }
  return (
    <Button
      variant="danger"
      icon={UserMinus}
      label={t("remove.action")}
      isLoading={removeMutation.isPending}
      onPress={removeMutation.runAction}
    />
  );
}
