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
  const removal = useRemoveStudent(student);
  const restoration = useRestoreStudent(student);

  if (student.status === "removed") {
    return (
      <Button
        icon={UserPlus}
        label={t("removed.restore")}
        isLoading={restoration.isPending}
        onPress={restoration.runAction}
      />
    );
  }
  return (
    <Button
      variant="danger"
      icon={UserMinus}
      label={t("remove.action")}
      isLoading={removal.isPending}
      onPress={removal.runAction}
    />
  );
}
