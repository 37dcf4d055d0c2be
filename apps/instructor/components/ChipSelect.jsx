import { Chip, Field } from "@rostrum/ui";
import ChipRow from "./ChipRow";

/** A labeled single-select group of chips that wraps. `options` are `{ value, label }`. */
export default function ChipSelect({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
