import { fireEvent, screen } from "@testing-library/react-native";
import pick from "lodash/pick";
import { pressButton, stubServer } from "../../../../dev/jest/screenTest";
import { linkedStudent, openClass } from "../classes/classFixtures";

const ROSTER_TEXT = "student_id,name,grade\nS1,Elif Yılmaz,91";

async function chooseFile(
  text,
  { size = text.length, missingStudents = [], rejectedRows = [] } = {},
) {
  const respondWithPreview = ({ body }) => ({
    validRows: body.rows,
    duplicateRows: [],
    rejectedRows,
    contactUpdates: [],
    missingStudents,
  });
  stubServer.setResponse("previewRoster", respondWithPreview);
  stubServer.setResponse("commitRoster", respondWithPreview);
  const files = {
    pickFile: async () => ({
      name: "roster.csv",
      size,
      readBytes: async () => Buffer.from(text),
    }),
  };
  await openClass({}, { files });
  await pressButton("Import roster");
  await pressButton("Choose file");
}

async function chooseColumn(fieldName, pickerLabel, columnIndex) {
  await pressButton(fieldName);
  // The first option is "None".
  await fireEvent(
    screen.getByLabelText(pickerLabel),
    "valueChange",
    String(columnIndex),
    columnIndex + 1,
  );
}

test("an oversized file shows the size limit", async () => {
  await chooseFile(ROSTER_TEXT, { size: 11 * 1024 * 1024 });

  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
});

test("a file without a header is previewed once both required columns are chosen", async () => {
  await chooseFile("Elif Yılmaz,S1");

  await chooseColumn(/^Student ID/, "Student ID column", 1);
  await chooseColumn(/^Name/, "Full name or first name column", 0);

  await screen.findByText("Import 1 student");
  expect(stubServer.getRequests("previewRoster")).toMatchObject([
    { body: { rows: [{ externalId: "S1", name: "Elif Yılmaz" }] } },
  ]);
});

test("removeMissing is off by default", async () => {
  await chooseFile(ROSTER_TEXT, {
    missingStudents: [
      pick(linkedStudent, "id", "externalId", "name", "status", "accountId"),
    ],
  });

  await pressButton("Import 1 student");

  await screen.findByText("1 student imported");
  expect(stubServer.getRequests("commitRoster")[0].body.removeMissing).toBe(
    false,
  );
});

test("returning from See all keeps the selected group", async () => {
  await chooseFile("ID,Name\n1,Ada\n2,Bao\n3,Cem\n4,Dev", {
    rejectedRows: [
      {
        lineNumber: 6,
        externalId: "5",
        name: null,
        email: null,
        username: null,
        reason: "missing_name",
      },
    ],
  });
  await pressButton(/Ready$/, "radio");
  await pressButton("See all 4");

  await pressButton("Back");

  expect(await screen.findByRole("radio", { checked: true })).toHaveTextContent(
    /Ready$/,
  );
});

test("a failed commit keeps the preview", async () => {
  await chooseFile(ROSTER_TEXT);
  stubServer.setNetworkError("commitRoster");

  await pressButton("Import 1 student");

  await screen.findByText("Can't reach server");
  expect(screen.getByText("Ready to import")).toBeOnTheScreen();
});
