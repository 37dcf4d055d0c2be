import { normalizeTitle } from "../normalizeTitle.js";

const ID_TITLES = [
  "sisuserid",
  "studentsisid",
  "orgdefinedid",
  "idnumber",
  "studentnumber",
  "studentid",
  "studentidnumber",
  "studentno",
  "sid",
  "identifier",
  "id",
];
const FULL_NAME_TITLES = ["fullname", "studentname", "name", "student"];
const FIRST_NAME_TITLES = [
  "firstname",
  "givenname",
  "firstnames",
  "givennames",
  "forename",
  "studentfirstname",
];
const LAST_NAME_TITLES = [
  "lastname",
  "familyname",
  "surname",
  "studentlastname",
];
const EMAIL_TITLES = [
  "email",
  "emailaddress",
  "studentemail",
  "studentemailaddress",
];
const USERNAME_TITLES = ["username", "sisloginid"];

/** Returns the indexes of the `cells` that match `titles`, in the order of `titles`. */
function findColumns(cells, titles) {
  const normalizedCells = cells.map(normalizeTitle);
  return titles
    .map((title) => normalizedCells.indexOf(title))
    .filter((index) => index !== -1);
}

export function findColumn(cells, titles) {
  return findColumns(cells, titles)[0] ?? null;
}

function findNameColumns(cells) {
  const fullName = findColumn(cells, FULL_NAME_TITLES);
  const firstName = findColumn(cells, FIRST_NAME_TITLES);
  const lastName = findColumn(cells, LAST_NAME_TITLES);
  if (lastName === null) return { name: fullName, lastName: null };
  if (fullName === null) return { name: firstName, lastName };
  // In a "Name, Surname" header, "Name" is the first name.
  const isSplit =
    firstName === null && normalizeTitle(cells[fullName]) === "name";
  return { name: fullName, lastName: isSplit ? lastName : null };
}

/** True when `cells` name a name column and an ID or email column. */
export function isHeaderRow(cells) {
  return (
    findColumn(cells, [...ID_TITLES, ...EMAIL_TITLES]) !== null &&
    findNameColumns(cells).name !== null
  );
}

/** Exports can include an ID column that the institution never fills, so an empty one is skipped. */
export function detectColumnMapping(headerCells, studentRecords) {
  const idColumns = findColumns(headerCells, [...ID_TITLES, ...EMAIL_TITLES]);
  const hasValues = (index) =>
    studentRecords.some(({ cells }) => cells[index]?.replace(/^#/, ""));
  return {
    externalId: idColumns.find(hasValues) ?? idColumns[0],
    ...findNameColumns(headerCells),
    email: findColumn(headerCells, EMAIL_TITLES),
    username: findColumn(headerCells, USERNAME_TITLES),
  };
}
