import { Picker } from "@react-native-picker/picker";
import { Field, theme } from "@rostrum/ui";
import { StyleSheet, View } from "react-native";

/** `options` are `{ value, label }`. A value can be `null`, so the picker itself holds strings. */
export default function ColumnPicker({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={String(value)}
          onValueChange={(_, optionIndex) =>
            onChange(options[optionIndex].value)
          }
          dropdownIconColor={theme.colors.brand}
          style={styles.picker}
          itemStyle={styles.item}
        >
          {options.map((option) => (
            <Picker.Item
              key={String(option.value)}
              label={option.label}
              value={String(option.value)}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const textStyle = {
  color: theme.colors.text,
  fontFamily: theme.fonts.regular,
  fontSize: theme.typography.body.fontSize,
};

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: theme.spacing.sm,
    borderWidth: theme.borderWidth.outline,
    borderColor: theme.colors.brand,
    borderRadius: theme.radius.input,
  },
  picker: {
    ...textStyle,
    minHeight: theme.sizes.touchTarget,
    borderWidth: 0,
    backgroundColor: theme.colors.transparent,
  },
  item: textStyle,
});
