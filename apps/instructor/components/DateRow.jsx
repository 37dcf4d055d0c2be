import { useServices } from "@rostrum/account";
import { ListRow } from "@rostrum/ui";

/** A `ListGroup` row with a date or time picker. It takes the props of `services/DatePicker`. */
export default function DateRow(pickerProps) {
  const { DatePicker } = useServices();
  return (
    <ListRow
      title={pickerProps.label}
      trailing={<DatePicker {...pickerProps} />}
    />
  );
}
