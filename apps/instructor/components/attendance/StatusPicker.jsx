import {
  ATTENDANCE_STATUSES,
  Icon,
  Row,
  Text,
  theme,
  Touchable,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export default function StatusPicker({ label, value, onChange }) {
  const { t } = useTranslation("common");

  function renderOption([status, { tone, icon }]) {
    const { colorName, fill } = theme.tones[tone];
    const isSelected = status === value;
    const contentColor = isSelected ? "surface" : colorName;

    return (
      <Touchable
        key={status}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(status)}
        style={[
          styles.option,
          { backgroundColor: isSelected ? theme.colors[colorName] : fill },
        ]}
      >
        <Icon icon={icon} color={contentColor} />
        <Text variant="strong" color={contentColor}>
          {t(`status.${status}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {Object.entries(ATTENDANCE_STATUSES).map(renderOption)}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: "45%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.sm,
    minHeight: 56,
    padding: theme.spacing.sm,
    borderRadius: theme.radius.button,
  },
});
