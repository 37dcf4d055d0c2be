import { readFileSync } from "node:fs";
import path from "node:path";
import {
  parseRosterFile,
  remapRosterFile,
} from "../../utils/roster/parseRosterFile";

const HEADER = "student_id,name,email";

function parseFixture(fileName, columnMapping) {
  return parseRosterFile(
    readFileSync(path.join(__dirname, "../fixtures/rosters", fileName)),
    columnMapping,
  );
}

function parseLines(lines, columnMapping) {
  return parseRosterFile(Buffer.from(lines.join("\r\n")), columnMapping);
}

function createStudentLines(rowCount) {
  return Array.from(
    { length: rowCount },
    (_, index) => `S${index},Student ${index},`,
  );
}

test("rows contain only the mapped columns", () => {
  expect(parseFixture("brightspace_grades.csv").rows[1]).toEqual({
    lineNumber: 3,
    externalId: "000562447",
    name: "Siasi Qaunaq",
    email: "sqaunaq@example.edu",
    username: "sqaunaq",
  });
});

test("lineNumber counts the sep line, empty lines and line breaks in cells", () => {
  const { rows } = parseLines([
    "sep=;",
    "ID;Name;Notes",
    "",
    '1;Amara;"first',
    'second"',
    "2;Bao;",
  ]);

  expect(rows.map((row) => row.lineNumber)).toEqual([4, 6]);
});

test("title rows with commas do not affect the delimiter", () => {
  const { rows } = parseLines([
    "Biology, Spring, 2027",
    "Room 4, Hall B, Main",
    "ID;Name",
    "1;Diallo, Amara, K.",
  ]);

  expect(rows).toMatchObject([{ externalId: "1", name: "Diallo, Amara, K." }]);
});

test.each([
  ["ID,Name,Student Number", "7,Amara Diallo,0041"],
  ["Student #,Student", "0041,Amara Diallo"],
  ["SID,Surname,Given name", "0041,Diallo,Amara"],
  ["ID,Name,Surname", "0041,Amara,Diallo"],
  ["ID,Name,First name,Last name", "0041,Amara Diallo,Ama,Diallo"],
])("header %s selects the ID and name columns", (header, line) => {
  expect(parseLines([header, line]).rows).toMatchObject([
    { externalId: "0041", name: "Amara Diallo" },
  ]);
});

test.each([
  ["#0041", "0041"],
  ['="0041"', "0041"],
  ["2604117.0", "2604117"],
  ['"2,604,117"', "2604117"],
  ["2\u00a0604\u00a0117", "2604117"],
  ["2\u202f604\u202f117", "2604117"],
  ["260 411 701", "260 411 701"],
  ["12.345.678", "12.345.678"],
])("ID cell %s gives externalId %s", (cell, expected) => {
  expect(parseLines([HEADER, `${cell},Amara,`]).rows[0].externalId).toBe(
    expected,
  );
});

test("the lowercased email is the ID when the ID column is empty", () => {
  const { rows } = parseLines([
    "Name,ID number,Email address",
    "Amara,,ADiallo@example.edu",
  ]);

  expect(rows[0].externalId).toBe("adiallo@example.edu");
});

test.each([
  ["Student,ID,SIS User ID,SIS Login ID", "Amara,70311,,adiallo", true],
  ["Student,ID,SIS User ID,SIS Login ID", "Amara,70311,0041,adiallo", false],
  ["Student,ID,Section", "Amara,70311,A", false],
])("header %s with row %s gives hasCanvasIds %s", (header, line, expected) => {
  expect(parseLines([header, line]).hasCanvasIds).toBe(expected);
});

test("Canvas's extra rows are skipped with their reasons", () => {
  expect(parseFixture("canvas_gradebook.csv").skippedRows).toMatchObject([
    { lineNumber: 2, reason: "heading" },
    { lineNumber: 3, reason: "heading" },
    { lineNumber: 10, reason: "test_student" },
  ]);
});

test("a student named Test Student is kept outside a Canvas gradebook", () => {
  expect(parseLines(["ID,Student", "1,Test Student"]).rows).toHaveLength(1);
});

test("the repeated header of a concatenated file is skipped", () => {
  expect(parseLines([HEADER, "1,Amara,", HEADER, "2,Bao,"]).rows).toHaveLength(
    2,
  );
});

test("a columnMapping reads every row of a file without a header", () => {
  const { rows } = parseFixture("excel_no_header.csv", {
    externalId: 0,
    name: 1,
  });

  expect(rows[0]).toEqual({
    lineNumber: 1,
    externalId: "551203",
    name: "Yaretzi Olivárez",
    email: null,
    username: null,
  });
});

test("hasHeader skips an unrecognized header and the title above it", () => {
  const { rows } = parseLines(
    ["Teilnehmer;", "Matrikelnummer;Nachname", "1;Weber"],
    { externalId: 0, name: 1, hasHeader: true },
  );

  expect(rows).toMatchObject([{ externalId: "1", name: "Weber" }]);
});

test("remapRosterFile reads the ID from the chosen column", () => {
  const rosterFile = parseLines(["ID,Name,Badge", "1,Amara,B7"]);

  const { rows } = remapRosterFile(rosterFile, { externalId: 2, name: 1 });

  expect(rows).toMatchObject([{ externalId: "B7", name: "Amara" }]);
});

test.each([
  [true, ["Weber"]],
  [false, ["Nachname", "Weber"]],
])(
  "remapRosterFile applies a change of hasHeader to %s",
  (hasHeader, expectedNames) => {
    const columnMapping = { externalId: 0, name: 1 };
    const rosterFile = parseLines(["Matrikelnummer;Nachname", "1;Weber"], {
      ...columnMapping,
      hasHeader: !hasHeader,
    });

    const { rows } = remapRosterFile(rosterFile, {
      ...columnMapping,
      hasHeader,
    });

    expect(rows.map((row) => row.name)).toEqual(expectedNames);
  },
);

test("a million empty rows below the data are ignored", () => {
  expect(
    parseLines([HEADER, "1,Amara,", ",,\r\n".repeat(1_000_000)]).rows,
  ).toHaveLength(1);
});

test("a file of 3,000 students is accepted", () => {
  expect(parseLines([HEADER, ...createStudentLines(3000)]).rows).toHaveLength(
    3000,
  );
});

test.each([
  ["an empty file", "no_student_rows", []],
  ["a header alone", "no_student_rows", [HEADER]],
  [
    "a file with no student role",
    "no_student_roles",
    ["ID,Name,Role", "1,Amara,Étudiante"],
  ],
  [
    "a file of 3,001 students",
    "too_many_rows",
    [HEADER, ...createStudentLines(3001)],
  ],
  ["a row of 2,001 columns", "too_many_columns", [HEADER, "a,".repeat(2000)]],
])("%s throws %s", (description, code, lines) => {
  expect(() => parseLines(lines)).toThrow(expect.objectContaining({ code }));
});

test("an unclosed quote throws unmatched_quote with its lineNumber", () => {
  expect(() => parseLines([HEADER, "1,Amara,", '2,"Bao,', "3,Elif,"])).toThrow(
    expect.objectContaining({
      code: "unmatched_quote",
      details: { lineNumber: 3 },
    }),
  );
});
