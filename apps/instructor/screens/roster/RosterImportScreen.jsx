import {
  EmptyState,
  getErrorMessage,
  IconButton,
  Screen,
  ScrollContent,
  StackHeader,
  Text,
  useAnnouncement,
} from "@rostrum/ui";
import FileText from "lucide-react-native/icons/file-text";
import FileUp from "lucide-react-native/icons/file-up";
import FileX from "lucide-react-native/icons/file-x";
import { useTranslation } from "react-i18next";
import ImportPreview from "../../components/roster/import/ImportPreview";
import { useRosterFile } from "../../hooks/roster/useRosterImport";

export default function RosterImportScreen({ route }) {
  const { t } = useTranslation("roster");
  const { rosterFile, error, isReading, pickFile, setColumnMapping } =
    useRosterFile();
  const errorMessage = error && getErrorMessage(error);
  useAnnouncement(rosterFile ? null : errorMessage);

  const header = (
    <StackHeader
      title={t("import.title")}
      subtitle={rosterFile?.name}
      actions={
        rosterFile && (
          <IconButton
            icon={FileText}
            label={t("import.chooseAnother")}
            isDisabled={isReading}
            onPress={pickFile}
          />
        )
      }
    />
  );

  if (rosterFile) {
    return (
      <ImportPreview
        key={rosterFile.id}
        classId={route.params.classId}
        rosterFile={rosterFile}
        header={header}
        errorMessage={errorMessage}
        onMappingChange={setColumnMapping}
      />
    );
  }

  const action = {
    label: error ? t("import.chooseAnother") : t("import.choose"),
    isLoading: isReading,
    onPress: pickFile,
  };
  return (
    <Screen header={header} offlineMessage={t("import.offline")}>
      <ScrollContent>
        {error ? (
          <EmptyState
            icon={FileX}
            iconColor="danger"
            title={t("import.errorTitle")}
            message={errorMessage}
            action={action}
          />
        ) : (
          <EmptyState
            icon={FileUp}
            title={t("import.introTitle")}
            message={t("import.introMessage")}
            action={action}
          >
            <Text variant="caption" align="center">
              {t("import.introHint")}
            </Text>
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
