import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { Chip, formatDate, theme } from "@rostrum/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Platform } from "react-native";

/**
 * A compact control that edits the date or time part of `value` (a Date), as `mode` says.
 * It shows and reads them in `timeZone`, which defaults to the device's zone.
 * iOS renders the picker inline; Android opens it as a dialog.
 */
export default function DatePicker({
  label,
  mode,
  value,
  onChange,
  timeZone,
  minimumDate,
  maximumDate,
}) {
  const pickerProps = {
    mode,
    value,
    timeZoneName: timeZone,
    minimumDate,
    maximumDate,
    onValueChange: (event, date) => onChange(date),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        themeVariant="light"
        accentColor={theme.colors.brand}
      />
    );
  }

  const valueText = formatDate(
    value,
    mode === "date" ? "fullDate" : "time",
    timeZone,
  );
  return (
    <Chip
      label={valueText}
      accessibilityLabel={`${label}: ${valueText}`}
      trailingIcon={ChevronDown}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
