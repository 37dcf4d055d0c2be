import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import DatePicker from "../../services/DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.requireActual("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const selectDate = Platform.select({
  ios: (date) =>
    fireEvent(screen.getByLabelText("From"), "valueChange", {}, date),
  android(date) {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
      onValueChange({}, date),
    );
    return fireEvent.press(screen.getByRole("button"));
  },
});

const getPlatformPickerProps = Platform.select({
  ios: () => screen.getByLabelText("From").props,
  async android() {
    await fireEvent.press(screen.getByRole("button"));
    return DateTimePickerAndroid.open.mock.lastCall[0];
  },
});

test("DatePicker passes timeZone to the platform picker", async () => {
  await render(
    <DatePicker
      label="From"
      mode="time"
      value={new Date("2027-01-11T10:00:00Z")}
      timeZone="Asia/Tokyo"
      onChange={jest.fn()}
    />,
  );

  expect(await getPlatformPickerProps()).toMatchObject({
    timeZoneName: "Asia/Tokyo",
  });
});

test("DatePicker reports the date that the platform picker selects", async () => {
  const handleChange = jest.fn();
  const selectedDate = new Date("2027-02-01T10:00:00Z");
  await render(
    <DatePicker
      label="From"
      mode="date"
      value={new Date("2027-01-11T10:00:00Z")}
      onChange={handleChange}
    />,
  );

  await selectDate(selectedDate);

  expect(handleChange).toHaveBeenCalledWith(selectedDate);
});
