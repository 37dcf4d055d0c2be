import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { View } from "react-native";
import { pressButton, stubServer } from "../../../../dev/jest/screenTest";
import { renderAnalyticsTab, sessions, student } from "./analyticsFixtures";

const emptyInsights = {
  timeZone: "UTC",
  absentStudents: [],
  comparison: null,
  missedQuestions: [],
};

test("the chart has a text summary", async () => {
  await renderAnalyticsTab();

  expect(
    await screen.findByLabelText(
      "Attendance chart: between 0% and 100% over 2 sessions, most recently 0%",
    ),
  ).toBeOnTheScreen();
});

test("Previous session moves the chart's selection", async () => {
  await renderAnalyticsTab();

  await pressButton("Previous session");

  expect(screen.getByText("Wed, Jan 6 · 100%")).toBeOnTheScreen();
});

test("an end date before the start date moves the start date", async () => {
  await renderAnalyticsTab({
    DatePicker: ({ label, onChange }) => (
      <View aria-label={label} onChange={onChange} />
    ),
  });
  await pressButton(/^Date range/);
  await pressButton("Custom range", "radio");

  await fireEvent(
    await screen.findByLabelText("To"),
    "change",
    new Date(2020, 8, 1),
  );
  await pressButton("Show these dates");

  await waitFor(() =>
    expect(stubServer.getRequests("getClassAnalytics").at(-1).query).toEqual({
      from: "2020-09-01",
      to: "2020-09-01",
    }),
  );
});

test("the reason for a segment does not round a rate up to its threshold", async () => {
  stubServer.setResponse("getStudentAnalytics", {
    ...student,
    attendanceRate: 59.96,
    email: null,
    timeZone: "UTC",
    attendedCount: 1,
    recordCount: 2,
    answeredCount: 0,
    offeredCount: 0,
    segmentConditions: [
      { metric: "attendanceRate", comparison: "below", threshold: 60 },
    ],
    sessions: [{ ...sessions[1], status: "absent", note: null }],
    runs: [],
  });
  await renderAnalyticsTab();

  await pressButton(/At risk/);
  await pressButton(/Amara Diallo/);

  expect(
    await screen.findByText("Attendance is 59.9%, below 60%."),
  ).toBeOnTheScreen();
});

test("the change between periods is the difference of the displayed rates", async () => {
  const emptyRates = { participationRate: null, averageScore: null };
  stubServer.setResponse("getClassInsights", {
    ...emptyInsights,
    comparison: {
      current: {
        from: "2027-01-05",
        to: "2027-01-11",
        attendanceRate: 84.4,
        ...emptyRates,
      },
      previous: {
        from: "2026-12-29",
        to: "2027-01-04",
        attendanceRate: 86.6,
        ...emptyRates,
      },
    },
  });
  await renderAnalyticsTab();

  await pressButton(/^Insights/);

  expect(await screen.findByText("Down 3 points")).toBeOnTheScreen();
});

test("See all lists the absent students beyond the first five", async () => {
  const absentStudents = [1, 2, 3, 4, 5, 6].map((number) => ({
    studentId: `00000000-0000-4000-8000-00000000010${number}`,
    externalId: `S${number}`,
    name: `Student ${number}`,
    lastAttendedAt: null,
  }));
  stubServer.setResponse("getClassInsights", {
    ...emptyInsights,
    absentStudents,
  });
  await renderAnalyticsTab();

  await pressButton(/^Insights/);
  await pressButton("See all 6");

  expect(await screen.findByText("Student 6")).toBeOnTheScreen();
});
