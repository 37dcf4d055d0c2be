import {
  Icon,
  joinDetails,
  ListGroup,
  Section,
  SwitchRow,
  Text,
  theme,
  Touchable,
} from "@rostrum/ui";
import truncate from "lodash/truncate";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ColumnPicker from "./ColumnPicker";

const FIELDS = [
  { name: "externalId", mappingKeys: ["externalId"], isRequired: true },
  { name: "name", mappingKeys: ["name", "lastName"], isRequired: true },
  { name: "email", mappingKeys: ["email"] },
  { name: "username", mappingKeys: ["username"] },
];

/** Shows which column fills each student field. Pressing a field reveals its pickers. */
export default function ColumnMappingSection({ rosterFile, onChange }) {
  const { t } = useTranslation("roster");
  const [expandedName, setExpandedName] = useState(null);
  const { columns, columnMapping, isHeaderDetected } = rosterFile;
  const getTitle = ({ title, index }) =>
    title ?? t("columns.untitled", { number: index + 1 });
  const options = [
    { value: null, label: t("columns.none") },
    ...columns.map((column) => ({
      value: column.index,
      label: truncate(joinDetails(getTitle(column), column.sample), {
        length: 48,
      }),
    })),
  ];

  function renderField({ name, mappingKeys, isRequired }) {
    const isExpanded = name === expandedName;
    const mappedColumns = mappingKeys.flatMap((key) =>
      columns.filter((column) => column.index === columnMapping?.[key]),
    );
    const sample = mappedColumns.map((column) => column.sample).join(" ");
    const placeholder = isRequired ? t("columns.choose") : t("columns.none");

    return (
      <View key={name}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setExpandedName(isExpanded ? null : name)}
          style={styles.row}
        >
          <Text variant="strong">{t(`fields.${name}`)}</Text>
          <View style={styles.value}>
            <Text
              align="right"
              color={mappedColumns.length > 0 ? "text" : "muted"}
              numberOfLines={2}
            >
              {mappedColumns.map(getTitle).join(" + ") || placeholder}
            </Text>
            {sample !== "" && (
              <Text variant="caption" align="right" numberOfLines={1}>
                {sample}
              </Text>
            )}
          </View>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} />
        </Touchable>
        {isExpanded && (
          <View style={styles.pickers}>
            {mappingKeys.map((key) => (
              <ColumnPicker
                key={key}
                label={t(`columns.picker.${key}`)}
                options={options}
                value={columnMapping?.[key] ?? null}
                onChange={(index) =>
                  onChange({ ...columnMapping, [key]: index })
                }
              />
            ))}
          </View>
        )}
      </View>
    );
  }

  return (
    <Section title={t("columns.title")}>
      <ListGroup>
        {!isHeaderDetected && (
          <SwitchRow
            label={t("columns.hasHeader")}
            value={Boolean(columnMapping?.hasHeader)}
            onChange={(hasHeader) => onChange({ ...columnMapping, hasHeader })}
          />
        )}
        {FIELDS.map(renderField)}
      </ListGroup>
      <Text variant="caption">{t("columns.privacy")}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
    minHeight: 58,
    paddingVertical: theme.spacing.sm,
  },
  value: { flex: 1 },
  pickers: { gap: theme.spacing.md, paddingBottom: theme.spacing.lg },
});
