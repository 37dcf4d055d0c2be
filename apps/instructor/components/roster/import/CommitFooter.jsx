import { useNavigation } from "@react-navigation/native";
import {
  Button,
  FormError,
  getErrorMessage,
  showToast,
  useDiscardConfirmation,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useCommitRoster } from "../../../hooks/roster/useRosterImport";

/** The import button, disabled until `preview` is defined and has something to change. */
export default function CommitFooter({
  classId,
  rosterFile,
  preview,
  removeMissing,
}) {
  const { t } = useTranslation("roster");
  const navigation = useNavigation();
  const commitMutation = useCommitRoster(
    classId,
    rosterFile,
    ({ validRows }) => {
      showToast(t("import.done", { count: validRows.length }));
      navigation.popTo("Class", { classId });
    },
  );
  useDiscardConfirmation(
    rosterFile.isMappingEdited && !commitMutation.isPending,
  );

  const addedCount = preview?.validRows.length ?? 0;
  const removedCount =
    preview && removeMissing ? preview.missingStudents.length : 0;
  const hasChanges =
    addedCount > 0 || removedCount > 0 || preview?.contactUpdates.length > 0;

  function getLabel() {
    if (!preview) return t("import.action");
    if (!hasChanges) return t("import.nothingToImport");
    if (removedCount > 0) {
      return t("import.commitAndRemove", { count: addedCount, removedCount });
    }
    return t("import.commit", { count: addedCount });
  }

  return (
    <>
      <FormError
        message={commitMutation.error && getErrorMessage(commitMutation.error)}
      />
      <Button
        label={getLabel()}
        isDisabled={!hasChanges}
        isLoading={commitMutation.isPending}
        onPress={() =>
          commitMutation.mutate({ removeMissing: removedCount > 0 })
        }
      />
    </>
  );
}
