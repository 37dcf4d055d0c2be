import {
  Button,
  FormError,
  getErrorMessage,
  IconButton,
  Screen,
  showErrorToast,
  showToast,
  StackHeader,
} from "@rostrum/ui";
import FileUp from "lucide-react-native/icons/file-up";
import { useTranslation } from "react-i18next";
import ImportFormats from "../../components/questions/ImportFormats";
import ImportPreviewList from "../../components/questions/ImportPreviewList";
import { useQuestionImport } from "../../hooks/library/useQuestionImport";

export default function QuestionImportScreen({ navigation }) {
  const { t } = useTranslation("questions");
  const { preview, pickFileMutation, commitMutation } = useQuestionImport();
  const validCount = preview?.validRows.length ?? 0;
  const chooseLabel = preview
    ? t("import.chooseAnother")
    : t("import.chooseFile");

  function importQuestions() {
    commitMutation.mutate(undefined, {
      onSuccess() {
        navigation.goBack();
        showToast(t("import.done", { count: validCount }));
      },
      onError: showErrorToast,
    });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t("import.title")}
          subtitle={preview?.fileName}
          actions={
            validCount > 0 && (
              <IconButton
                icon={FileUp}
                label={chooseLabel}
                onPress={pickFileMutation.mutate}
              />
            )
          }
        />
      }
      offlineMessage={t("common:offlineFormBanner")}
      footer={
        <>
          <FormError
            message={
              pickFileMutation.error && getErrorMessage(pickFileMutation.error)
            }
          />
          {validCount > 0 ? (
            <Button
              label={t("import.submit", { count: validCount })}
              isLoading={commitMutation.isPending}
              onPress={importQuestions}
            />
          ) : (
            <Button
              icon={FileUp}
              label={chooseLabel}
              isLoading={pickFileMutation.isPending}
              onPress={pickFileMutation.mutate}
            />
          )}
        </>
      }
    >
      {preview ? <ImportPreviewList preview={preview} /> : <ImportFormats />}
    </Screen>
  );
}
