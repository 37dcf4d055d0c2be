import fc from "fast-check";
import Papa from "papaparse";
import rosterLocale from "../../locales/en/roster.json";
import { parseRosterFile } from "../../utils/roster/parseRosterFile";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(
    ",",
    ";",
    "\t",
    '"',
    "\n",
    "\r\n",
    "\r",
    "\0",
    "#",
    "sep=;",
    "ID,Name\n",
    "Role",
    "SIS Login ID",
    "Points Possible",
  ),
  fc.string({ unit: "binary", maxLength: 4 }),
);
const bytesArbitrary = fc.oneof(
  fc.uint8Array(),
  fc
    .array(fragmentArbitrary, { size: "medium" })
    .map((fragments) => Buffer.from(fragments.join(""))),
);
const mappingArbitrary = fc.option(
  fc.record({
    externalId: fc.nat(4),
    name: fc.nat(4),
    hasHeader: fc.boolean(),
  }),
  { nil: undefined, freq: 2 },
);
const studentArbitrary = fc.record(
  {
    externalId: fc.stringMatching(/^[0-9A-F]{1,9}$/),
    name: fc.stringMatching(/^[A-Z][a-zé明 ,;'"\n]{0,12}[a-z]$/),
  },
  { noNullPrototype: true },
);

function isRequestRow({ lineNumber, ...cells }) {
  return (
    lineNumber >= 1 &&
    Object.values(cells).every(
      (cell) => cell === null || (cell.length > 0 && cell.length <= 1000),
    )
  );
}

test("arbitrary bytes give request rows or an error code that has a text", () => {
  fc.assert(
    fc.property(bytesArbitrary, mappingArbitrary, (bytes, columnMapping) => {
      try {
        return parseRosterFile(bytes, columnMapping).rows.every(isRequestRow);
      } catch (error) {
        return error.code in rosterLocale.errors;
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test("the rows do not depend on the delimiter, line ending, quoting, BOM or title rows", () => {
  const formatArbitrary = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t", "|"),
    newline: fc.constantFrom("\n", "\r\n", "\r"),
    quotes: fc.boolean(),
  });
  const prefixArbitrary = fc.constantFrom(
    "",
    "\ufeff",
    "Biology 101, Spring\n\n",
  );

  fc.assert(
    fc.property(
      fc.array(studentArbitrary, { minLength: 1 }),
      formatArbitrary,
      prefixArbitrary,
      (students, format, prefix) => {
        const table = [
          ["Student ID", "Name"],
          ...students.map(({ externalId, name }) => [externalId, name]),
        ];

        const { rows } = parseRosterFile(
          Buffer.from(prefix + Papa.unparse(table, format)),
        );

        expect(rows).toMatchObject(students);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
