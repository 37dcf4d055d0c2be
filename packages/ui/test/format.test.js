import { formatDate } from "../utils/format";

const TIME = "2027-01-11T10:00:00.000Z";

test("formatDate uses an alias of a time zone that Intl rejects", () => {
  const { DateTimeFormat } = Intl;
  const formatSpy = jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation((locale, options) => {
      if (options.timeZone === "Asia/Kolkata") {
        throw new RangeError("Incorrect timeZone information provided");
      }
      return new DateTimeFormat("en-GB", options);
    });

  const timeText = formatDate(TIME, "time", "Asia/Kolkata");
  formatSpy.mockRestore();

  expect(timeText).toBe("15:30");
});

test("formatDate uses the device's zone for an unknown time zone", () => {
  expect(formatDate(TIME, "time", "Etc/Unlisted")).toBe(
    formatDate(TIME, "time"),
  );
});

test("formatDate keeps the month and day on one line", () => {
  expect(formatDate(TIME, "date", "UTC")).not.toContain(" ");
});
