import { ListGroup, Notice, SwitchRow } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { getInitialImportGroup } from "../../../utils/getInitialImportGroup";
import ImportTiles from "../../ImportTiles";
import PreviewGroup from "./PreviewGroup";

/** What committing the import will do. `selectedGroup` is `null` until the user selects a tile. */
export default function PreviewSummary({
  preview,
  selectedGroup,
  onSelectGroup,
  removeMissing,
  onRemoveMissingChange,
  onShowAll,
}) {
  const { t } = useTranslation("roster");
  const { rejectedRows, contactUpdates, missingStudents } = preview;
  const group = selectedGroup ?? getInitialImportGroup(preview);

  return (
    <>
      <ImportTiles preview={preview} value={group} onChange={onSelectGroup} />
      <PreviewGroup group={group} rows={preview[group]} onShowAll={onShowAll} />
      {rejectedRows.some((row) => row.reason === "scientific_notation_id") && (
        <Notice
          tone="warning"
          message={t("preview.scientificNotationAdvice")}
        />
      )}
      {contactUpdates.length > 0 && (
        <Notice
          message={t("preview.contactUpdates", {
            count: contactUpdates.length,
          })}
        />
      )}
      {missingStudents.length > 0 && (
        <PreviewGroup
          group="missingStudents"
          rows={missingStudents}
          onShowAll={onShowAll}
        >
          <ListGroup>
            <SwitchRow
              label={t("preview.removeMissing", {
                count: missingStudents.length,
              })}
              description={t("preview.removeMissingHint")}
              value={removeMissing}
              onChange={onRemoveMissingChange}
            />
          </ListGroup>
        </PreviewGroup>
      )}
    </>
  );
}
