import { useNavigation } from "@react-navigation/native";
import { EmptyState, Row, TextButton, theme } from "@rostrum/ui";
import FileUp from "lucide-react-native/icons/file-up";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { canEditClass } from "../../utils/classes/canEditClass";
import StudentSearchList from "./StudentSearchList";

/** The Roster section of the class screen. */
export default function RosterList({ classRecord, header }) {
  const { t } = useTranslation("roster");
  const navigation = useNavigation();
  const classId = classRecord.id;
  const canEdit = canEditClass(classRecord);
  const importAction = {
    label: t("import.title"),
    icon: FileUp,
    onPress: () => navigation.navigate("RosterImport", { classId }),
  };
  const addButton = (
    <TextButton
      icon={UserPlus}
      label={t("editor.addTitle")}
      onPress={() => navigation.navigate("StudentEditor", { classId })}
    />
  );

  return (
    <StudentSearchList
      classId={classId}
      header={header}
      actions={
        canEdit && (
          <Row justify="space-between" isWrapping style={styles.actions}>
            {addButton}
            <TextButton {...importAction} />
          </Row>
        )
      }
      empty={
        <EmptyState
          icon={Users}
          title={t("empty.title")}
          message={canEdit ? t("empty.message") : t("empty.readOnlyMessage")}
          action={canEdit && { ...importAction, variant: "secondary" }}
        >
          {canEdit && addButton}
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -theme.spacing.sm, marginBottom: -theme.spacing.md },
});
