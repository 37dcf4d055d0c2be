import { randomUUID } from "node:crypto";
import { LOGINS } from "./logins.js";
import { pickRandomItem } from "./random.js";

// The two lengths are coprime, so no full name repeats within their product.
const GIVEN_NAMES =
  "Bao Chloé Dmitri Elif Farid Grace Hana Isaac Javier Keiko Liam Maya Noor Oskar Priya Quentin Rosa Samir Tess Uma Viktor Wen Yara".split(
    " ",
  );
const FAMILY_NAMES =
  "Nguyễn Martin Volkov Yılmaz Haddad Mensah Sato Cohen Ortega Larsen Murphy Patel Rahman Kowalski Silva Chen Brooks Rossi Kim".split(
    " ",
  );

const DILIGENT = { attendanceRate: 0.97, answerRate: 0.96, correctRate: 0.82 };
const AVERAGE = { attendanceRate: 0.84, answerRate: 0.85, correctRate: 0.7 };
const QUIET = { attendanceRate: 0.96, answerRate: 0.45, correctRate: 0.75 };
const STRUGGLING = { attendanceRate: 0.45, answerRate: 0.6, correctRate: 0.5 };
const BEHAVIORS = [
  ...Array(7).fill(DILIGENT),
  ...Array(3).fill(AVERAGE),
  QUIET,
  STRUGGLING,
];

/** Returns invented students. The first is the `enrolledStudent` login; every 40th has no account. */
export function createPeople(personCount) {
  const people = Array.from({ length: personCount }, (_, index) => {
    const externalId = String(41872 + 31 * index).padStart(7, "0");
    return {
      externalId,
      name: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
      email: `s${externalId}@example.edu`,
      accountId: index % 40 === 39 ? null : randomUUID(),
      ...pickRandomItem(BEHAVIORS, externalId),
    };
  });
  const { displayName: name, email } = LOGINS.enrolledStudent;
  return people.with(0, { ...people[0], ...DILIGENT, name, email });
}
