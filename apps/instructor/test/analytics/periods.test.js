import { getPeriodRange } from "../../utils/analytics/periods";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["Pacific/Auckland", { from: "2027-01-06", to: "2027-01-12" }],
  ["America/Los_Angeles", { from: "2027-01-05", to: "2027-01-11" }],
])("a 7-day preset ends on today's date in %s", (timeZone, expectedRange) => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-01-11T20:00:00Z"));

  expect(getPeriodRange({ dayCount: 7, timeZone })).toEqual(expectedRange);
});
