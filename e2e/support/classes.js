import path from "node:path";
import { MS_PER_DAY, MS_PER_MINUTE } from "../../server/src/lib/time.js";
import {
  createClass,
  createLinkedStudent,
  createStudent,
  insertRow,
} from "../../server/test/support/factories.js";
import { pressButton } from "./actions.js";

export const LONG_CLASS_NAME =
  "Advanced Topics in Molecular and Evolutionary Cell Biology II";
export const LONG_STUDENT_NAME =
  "María de los Ángeles Fernández-Villaverde y Sánchez de Toledo";

const SESSION_COUNT = 12;
const FIRST_NAMES = ["Amara", "Bao", "Chloé", "Elif", "Farid", "Grace", "Hiro"];
const LAST_NAMES = ["Diallo", "Haddad", "Mensah", "Nguyễn", "Volkov", "Yılmaz"];
const STUDENTS = [
  {
    name: "Amara Diallo",
    email: "adiallo@example.edu",
    username: "adiallo",
    absenceCount: 1,
  },
  { name: "Bao Nguyễn", timeMultiplier: 1.5, absenceCount: 2 },
  { name: "Dmitri Volkov", absenceCount: 6 },
  { name: "Elif Yılmaz", absenceCount: 0 },
  { name: LONG_STUDENT_NAME, absenceCount: 1 },
];

export function getRosterPath(fileName) {
  return path.join(
    import.meta.dirname,
    "../../apps/instructor/test/fixtures/rosters",
    fileName,
  );
}

/** Returns a file with 120 valid rows, and rows without a name on lines 17 and 84. */
export function createRosterFile() {
  const lines = Array.from({ length: 122 }, (_, index) => {
    const fullName = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
    const name = [17, 84].includes(index + 2) ? "" : fullName;
    return `00${41872 + index},${name},s${index + 1}@example.edu`;
  });
  return {
    name: "BIO101-roster.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(["student_id,name,email", ...lines].join("\n")),
  };
}

async function createPastSession(app, { classRecord, students, daysAgo }) {
  const startedAt = new Date(app.context.clock.now() - daysAgo * MS_PER_DAY);
  const session = await insertRow(app, "sessions", {
    classId: classRecord.id,
    mode: "hybrid",
    lateAfterMin: 10,
    qrSecret: Buffer.alloc(32),
    startedAt,
    endedAt: startedAt,
  });
  const delayMs = daysAgo === 2 ? 14 * MS_PER_MINUTE : 0;
  for (const student of students) {
    const isAbsent = daysAgo > 2 && daysAgo <= 2 + student.absenceCount;
    const checkIn = {
      status: delayMs > 0 ? "late" : "present",
      method: "qr",
      accountId: student.accountId,
      checkedInAt: new Date(startedAt.getTime() + delayMs),
    };
    await insertRow(app, "attendance_records", {
      sessionId: session.id,
      studentId: student.id,
      ...(isAbsent ? { status: "absent" } : checkIn),
    });
  }
}

/** Creates a class with 12 past sessions, the linked `students`, and Chloé Martin, who has not joined. */
export async function createClassWithHistory(app, owner, classOverrides) {
  const classRecord = await createClass(app, owner, {
    term: "Spring 2027",
    defaultMode: "hybrid",
    ...classOverrides,
  });
  const linkedAt = new Date(
    app.context.clock.now() - SESSION_COUNT * MS_PER_DAY,
  );
  const students = await Promise.all(
    STUDENTS.map(async ({ absenceCount, ...fields }, index) => ({
      ...(await createLinkedStudent(app, classRecord, {
        ...fields,
        externalId: `00${41872 + 31 * index}`,
        linkedAt,
      })),
      absenceCount,
    })),
  );
  await createStudent(app, classRecord, {
    name: "Chloé Martin",
    externalId: "0042017",
  });
  for (let daysAgo = 1; daysAgo <= SESSION_COUNT; daysAgo += 1) {
    await createPastSession(app, { classRecord, students, daysAgo });
  }
  return { classRecord, students };
}

/** Presses the card of "Biology 101" in either app. */
export function openClass(page) {
  return pressButton(page, /^Biology 101/);
}

export async function chooseClassAction(page, label) {
  await pressButton(page, "More actions");
  await pressButton(page, label);
}

export async function openArchivedClasses(page) {
  await pressButton(page, "Open menu");
  await pressButton(page, "Archived classes");
}
