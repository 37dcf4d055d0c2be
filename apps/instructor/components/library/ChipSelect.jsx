import { Chip, Field, Row } from "@rostrum/ui";
import { StyleSheet } from "react-native";

/** A labeled single-select group of chips that wraps. `options` are `{ value, label }`. */
export default function ChipSelect({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} isWrapping style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
