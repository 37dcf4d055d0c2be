import { Button, Chip, IconButton, Row, SearchField, Sheet } from "@rostrum/ui";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import X from "lucide-react-native/icons/x";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useQuestionTags } from "../../hooks/library/useQuestions";
import { QUESTION_TYPES } from "../../utils/questions/questionTypes";
import ChipSelect from "../ChipSelect";

// The sheet is not virtualized; the search field finds the remaining tags.
const MAX_LISTED_TAGS = 60;

/** The bank's search field, filter sheet and active filters. `filters` is `{ type, tag }`. */
export default function QuestionFilters({
  searchLabel,
  searchText,
  onChangeSearchText,
  filters,
  onChangeFilters,
}) {
  const { t } = useTranslation("questions");
  const sheetRef = useRef(null);
  const tagCounts = useQuestionTags().data?.items ?? [];

  const groups = [
    {
      name: "type",
      label: t("filters.type"),
      values: QUESTION_TYPES,
      formatValue: (type) => t(`common:questionType.${type}`),
    },
    {
      name: "tag",
      label: t("filters.tag"),
      values: tagCounts.slice(0, MAX_LISTED_TAGS).map(({ tag }) => tag),
      formatValue: (tag) => `#${tag}`,
    },
  ];
  const activeGroups = groups.filter(({ name }) => filters[name]);

  return (
    <>
      <SearchField
        label={searchLabel}
        value={searchText}
        onChangeText={onChangeSearchText}
        trailing={
          <IconButton
            icon={SlidersHorizontal}
            color="muted"
            label={t("filters.title")}
            onPress={() => sheetRef.current.open()}
          />
        }
      />
      {activeGroups.length > 0 && (
        <Row isWrapping>
          {activeGroups.map(({ name, formatValue }) => (
            <Chip
              key={name}
              label={formatValue(filters[name])}
              accessibilityLabel={t("filters.remove", {
                filter: formatValue(filters[name]),
              })}
              trailingIcon={X}
              isSelected
              onPress={() => onChangeFilters({ ...filters, [name]: undefined })}
            />
          ))}
        </Row>
      )}
      <Sheet ref={sheetRef} title={t("filters.title")}>
        {groups
          .filter(({ values }) => values.length > 0)
          .map(({ name, label, values, formatValue }) => (
            <ChipSelect
              key={name}
              label={label}
              options={[
                { label: t("common:all") },
                ...values.map((value) => ({
                  value,
                  label: formatValue(value),
                })),
              ]}
              value={filters[name]}
              onChange={(value) =>
                onChangeFilters({ ...filters, [name]: value })
              }
            />
          ))}
        <Button
          label={t("common:done")}
          onPress={() => sheetRef.current.close()}
        />
      </Sheet>
    </>
  );
}
