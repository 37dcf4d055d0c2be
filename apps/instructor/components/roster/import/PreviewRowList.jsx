import { usePreventRemove } from "@react-navigation/native";
import { QueryList, Screen, StackHeader } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import PreviewRow from "./PreviewRow";

const getRowKey = (row) => String(row.lineNumber ?? row.id);

/** Replaces the preview with every row of one group. Going back calls `onClose` instead of leaving the import. */
export default function PreviewRowList({
  query,
  fileName,
  group,
  rows,
  onClose,
}) {
  const { t } = useTranslation("roster");
  usePreventRemove(true, onClose);

  return (
    <Screen
      header={
        <StackHeader
          title={t(`preview.heading.${group}`)}
          subtitle={fileName}
        />
      }
    >
      <QueryList
        variant="rows"
        query={query}
        items={rows}
        keyExtractor={getRowKey}
        renderItem={({ item }) => <PreviewRow group={group} row={item} />}
      />
    </Screen>
  );
}
