import { Card, Notice, Text, theme, VirtualList } from "@rostrum/ui";
import truncate from "lodash/truncate";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getInitialImportGroup } from "../../utils/getInitialImportGroup";
import ImportTiles from "../ImportTiles";
import AnswerPreview from "./AnswerPreview";
import QuestionCard from "./QuestionCard";

const EXCERPT_LENGTH = 120;

function ImportRow({ row, reasonColor }) {
  const { t } = useTranslation("questions");
  const line = t("import.line", { lineNumber: row.lineNumber });

  if (!row.reason) {
    return (
      <QuestionCard question={row} caption={line}>
        <AnswerPreview question={row} />
      </QuestionCard>
    );
  }
  return (
    <Card variant="subtle" style={styles.skippedRow}>
      <Text variant="strong">{line}</Text>
      {row.prompt !== "" && (
        <Text variant="caption">
          {truncate(row.prompt, { length: EXCERPT_LENGTH })}
        </Text>
      )}
      <Text variant="label" color={reasonColor}>
        {t(`reasons.${row.reason}`)}
      </Text>
    </Card>
  );
}

export default function ImportPreviewList({ preview }) {
  const { t } = useTranslation("questions");
  const [group, setGroup] = useState(getInitialImportGroup(preview));

  return (
    <VirtualList
      data={preview[group]}
      keyExtractor={(row) => String(row.lineNumber)}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ImportRow
            row={item}
            reasonColor={group === "rejectedRows" ? "danger" : "warning"}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.item}>
          <ImportTiles preview={preview} value={group} onChange={setGroup} />
          {preview.ignoredColumns.length > 0 && (
            <Notice
              tone="warning"
              message={t("import.ignoredColumns", {
                titles: preview.ignoredColumns.join(", "),
              })}
            />
          )}
        </View>
      }
      ListEmptyComponent={<Notice message={t(`import.emptyGroup.${group}`)} />}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: theme.spacing.md, paddingBottom: theme.spacing.md },
  skippedRow: { gap: theme.spacing.xs },
});
