import { ScrollView, StyleSheet } from "react-native";
import { theme } from "../constants/theme";
import Chip from "./Chip";
import Row from "./Row";

/** A single-select row of chips that scrolls to the screen's edges. `options` are `{ value, label }`. */
export default function ChipGroup({ label, options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label={label} style={styles.content}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -theme.spacing.lg,
    marginVertical: -theme.spacing.xs,
  },
  content: { paddingHorizontal: theme.spacing.lg },
});
