import { useNavigation } from "@react-navigation/native";
import { IconButton } from "@rostrum/ui";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import UserMinus from "lucide-react-native/icons/user-minus";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { useDeleteClass } from "../../hooks/classes/useClassActions";
import { useLeaveClass } from "../../hooks/staff/useAssistants";
import { canEditClass } from "../../utils/classes/canEditClass";
import MoreActionsMenu from "../MoreActionsMenu";

export default function ClassHeaderActions({ classRecord }) {
  const { t } = useTranslation("classes");
  const navigation = useNavigation();
  const deleteMutation = useDeleteClass(classRecord);
  const leaveMutation = useLeaveClass(classRecord);
  const isOwner = classRecord.role === "owner";
  const openScreen = (routeName) =>
    navigation.navigate(routeName, { classId: classRecord.id });

  const items = [
    isOwner && {
      icon: Users,
      label: t("staff:title"),
      onPress: () => openScreen("Assistants"),
    },
    {
      icon: UserMinus,
      label: t("roster:removed.title"),
      onPress: () => openScreen("RemovedStudents"),
    },
    {
      icon: FileSpreadsheet,
      label: t("exportGradebook"),
      onPress: () => openScreen("GradebookExport"),
    },
    isOwner &&
      classRecord.archived && {
        icon: Trash,
        label: t("delete.action"),
        isDestructive: true,
        onPress: deleteMutation.runAction,
      },
    !isOwner && {
      icon: LogOut,
      label: t("staff:leave.action"),
      isDestructive: true,
      onPress: leaveMutation.runAction,
    },
  ];

  return (
    <>
      {canEditClass(classRecord) && (
        <IconButton
          icon={Pencil}
          label={t("editor.editTitle")}
          onPress={() => openScreen("ClassEditor")}
        />
      )}
      <MoreActionsMenu title={classRecord.name} items={items} />
    </>
  );
}
