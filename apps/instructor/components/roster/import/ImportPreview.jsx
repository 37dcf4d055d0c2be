import {
  FormError,
  hasQueryContent,
  Notice,
  QueryPlaceholder,
  Screen,
  ScrollContent,
} from "@rostrum/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRosterPreview } from "../../../hooks/roster/useRosterImport";
import ColumnMappingSection from "./ColumnMappingSection";
import CommitFooter from "./CommitFooter";
import PreviewGroup from "./PreviewGroup";
import PreviewRowList from "./PreviewRowList";
import PreviewSummary from "./PreviewSummary";

export default function ImportPreview({
  classId,
  rosterFile,
  header,
  errorMessage,
  onMappingChange,
}) {
  const { t } = useTranslation("roster");
  const [removeMissing, setRemoveMissing] = useState(false);
  const [selectedGroup, setSelectedGroup] = useState(null);
  const [expandedGroup, setExpandedGroup] = useState(null);
  const query = useRosterPreview(classId, rosterFile);
  const { name, skippedRows, isHeaderDetected } = rosterFile;
  const hasPreview = query.isEnabled && hasQueryContent(query);

  if (expandedGroup) {
    const rows = { ...query.data, skippedRows }[expandedGroup];
    return (
      <PreviewRowList
        query={query}
        fileName={name}
        group={expandedGroup}
        rows={rows}
        onClose={() => setExpandedGroup(null)}
      />
    );
  }

  // Another mapping gives other missing students, so their removal must be chosen again.
  function handleMappingChange(columnMapping) {
    setRemoveMissing(false);
    onMappingChange(columnMapping);
  }

  const mappingSection = (
    <ColumnMappingSection
      rosterFile={rosterFile}
      onChange={handleMappingChange}
    />
  );

  return (
    <Screen
      header={header}
      offlineMessage={t("import.offline")}
      footer={
        <CommitFooter
          classId={classId}
          rosterFile={rosterFile}
          preview={query.isPlaceholderData ? undefined : query.data}
          removeMissing={removeMissing}
        />
      }
    >
      <ScrollContent>
        <FormError message={errorMessage} />
        {!query.isEnabled && <Notice message={t("columns.required")} />}
        {/* Columns that the user must choose come first, so that the preview does not shift them. */}
        {!isHeaderDetected && mappingSection}
        {query.isEnabled && !hasPreview && (
          <QueryPlaceholder query={query} skeleton="card" />
        )}
        {hasPreview && (
          <PreviewSummary
            preview={query.data}
            selectedGroup={selectedGroup}
            onSelectGroup={setSelectedGroup}
            removeMissing={removeMissing}
            onRemoveMissingChange={setRemoveMissing}
            onShowAll={setExpandedGroup}
          />
        )}
        {isHeaderDetected && mappingSection}
        {hasPreview && skippedRows.length > 0 && (
          <PreviewGroup
            group="skippedRows"
            rows={skippedRows}
            onShowAll={setExpandedGroup}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
