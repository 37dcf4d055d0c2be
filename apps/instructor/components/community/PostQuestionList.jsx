import { QueryList, Row, Text, TextButton, theme } from "@rostrum/ui";
import xor from "lodash/xor";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AnswerPreview from "../questions/AnswerPreview";
import QuestionCard from "../questions/QuestionCard";

/** The questions of the post in `query`. Those in `importableIds` can be selected. */
export default function PostQuestionList({
  query,
  header,
  importableIds,
  selectedIds,
  onChangeSelection,
}) {
  const { t } = useTranslation("community");
  const isAllSelected = selectedIds.length === importableIds.length;

  function renderQuestion({ item, index }) {
    const selectionProps = importableIds.includes(item.id) && {
      isSelected: selectedIds.includes(item.id),
      onPress: () => onChangeSelection(xor(selectedIds, [item.id])),
    };
    return (
      <QuestionCard
        question={item}
        caption={
          item.isImported
            ? t("post.inBank")
            : t("questions:number", { number: index + 1 })
        }
        {...selectionProps}
      >
        <AnswerPreview question={item} />
      </QuestionCard>
    );
  }

  return (
    <QueryList
      query={query}
      items={query.data.questions}
      renderItem={renderQuestion}
      header={
        <>
          {header}
          {importableIds.length > 1 && (
            <Row justify="space-between" isWrapping style={styles.selection}>
              <Text variant="caption">
                {t("post.selection", {
                  selectedCount: selectedIds.length,
                  totalCount: importableIds.length,
                })}
              </Text>
              <TextButton
                label={
                  isAllSelected ? t("post.selectNone") : t("post.selectAll")
                }
                onPress={() =>
                  onChangeSelection(isAllSelected ? [] : importableIds)
                }
              />
            </Row>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  selection: { marginVertical: -theme.spacing.sm },
});
