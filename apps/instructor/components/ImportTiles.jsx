import { formatNumber, Row, Text, theme, Touchable } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const TONES_BY_GROUP = {
  validRows: "success",
  duplicateRows: "warning",
  rejectedRows: "danger",
};

/** The row count of each group of `preview`. `value` is the key of the selected group. */
export default function ImportTiles({ preview, value, onChange }) {
  const { t } = useTranslation("roster");

  return (
    <Row
      role="radiogroup"
      aria-label={t("preview.groups")}
      align="stretch"
      isWrapping
    >
      {Object.entries(TONES_BY_GROUP).map(([group, tone]) => {
        const { colorName, fill } = theme.tones[tone];
        const isSelected = group === value;
        return (
          <Touchable
            key={group}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(group)}
            style={[
              styles.tile,
              {
                backgroundColor: fill,
                borderColor: isSelected ? theme.colors[colorName] : fill,
              },
            ]}
          >
            <Text variant="figure" color={colorName}>
              {formatNumber(preview[group].length)}
            </Text>
            <Text variant="label" color={colorName}>
              {t(`preview.tile.${group}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    padding: theme.spacing.sm,
    borderWidth: theme.borderWidth.outline,
    borderRadius: theme.radius.card,
  },
});
