import { screen, waitFor } from "@testing-library/react-native";
import { pressButton, stubServer } from "../../../../dev/jest/screenTest";
import { renderAnalyticsTab, report } from "./analyticsFixtures";

const signedReport = { ...report, url: "https://rostrum.example.edu/signed" };
const sharedPdf = {
  uri: "file:///cache/Biology-101-report-2027-01-11.pdf",
  mimeType: "application/pdf",
};

async function renderGradebookScreen() {
  stubServer.setResponse("getGradebookSummary", {
    className: "Biology 101",
    externalIdType: "institution",
    studentCount: 30,
    sessionCount: 2,
    quizCount: 1,
    missingUsernameCount: 4,
  });
  const services = await renderAnalyticsTab();
  await pressButton("Gradebook");
  return services;
}

test("Export PDF shows the download's progress", async () => {
  stubServer.setResponse("createReport", signedReport);
  const { files } = await renderAnalyticsTab();
  files.downloadFile.mockImplementation(
    ({ onProgress }) =>
      new Promise(() => onProgress({ bytesWritten: 1, totalBytes: 4 })),
  );

  await pressButton("Export PDF");

  expect(
    await screen.findByRole("button", { name: "Downloading 25%" }),
  ).toBeBusy();
});

test("Retry after a failed download opens the report with the same id", async () => {
  stubServer.setResponse("createReport", signedReport);
  const { files, sharing } = await renderAnalyticsTab();
  files.downloadFile.mockRejectedValueOnce(new Error("Connection reset"));
  await pressButton("Export PDF");

  await pressButton("Retry");

  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith(sharedPdf),
  );
  const [firstId, secondId] = stubServer
    .getRequests("createReport")
    .map(({ body }) => body.id);
  expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
});

test("a stored report opens through a new signed URL", async () => {
  stubServer.setResponse("listReports", { items: [report] });
  stubServer.setResponse("getReport", signedReport);
  const { files } = await renderAnalyticsTab();
  await pressButton("Open menu");
  await pressButton("Reports");

  await pressButton(/^Class report/);

  await waitFor(() =>
    expect(files.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: signedReport.url }),
    ),
  );
});

test("Export CSV downloads the chosen options with the account's token", async () => {
  const { files } = await renderGradebookScreen();
  await pressButton(/^Canvas/, "radio");
  await pressButton(/^Count a missed quiz/, "switch");

  await pressButton("Export CSV");

  await waitFor(() =>
    expect(files.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        url: `${stubServer.url}/api/v1/classes/${report.classId}/gradebook.csv?layout=canvas&missedQuiz=zero`,
        headers: { Authorization: "Bearer test-token" },
      }),
    ),
  );
});

test("the Blackboard layout says how many students lack a username", async () => {
  await renderGradebookScreen();

  await pressButton(/^Blackboard/, "radio");

  expect(screen.getByText(/^4 students have no username/)).toBeOnTheScreen();
});
