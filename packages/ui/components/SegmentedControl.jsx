import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import Text from "./Text";
import Touchable from "./Touchable";

/** `label` is the group's accessible name; `options` are `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="heading"
              color={isSelected ? "background" : "brand"}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    overflow: "hidden",
    borderWidth: theme.borderWidth.outline,
    borderColor: theme.colors.brand,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors.surface,
  },
  segment: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: theme.spacing.xs,
  },
  selected: { backgroundColor: theme.colors.brand },
});
