import {
  createAssistant,
  createLinkedStudent,
  createOwnedClass,
} from "../../server/test/support/factories.js";
import {
  postCurrentQr,
  postEdit,
  startSession,
} from "../../server/test/support/sessionFactories.js";
import { LONG_STUDENT_NAME } from "./classes.js";

const STUDENT_NAMES = [
  "Amara Diallo",
  "Bao Nguyễn",
  "Chloé Martin",
  "Dmitri Volkov",
  "Elif Yılmaz",
  LONG_STUDENT_NAME,
  "Farid Haddad",
  "Grace Mensah",
];

/** Creates a live session of 8 students: 4 present (2 from one phone), 1 late, 1 excused and 2 without a record. */
export async function createAttendedSession(app) {
  const { owner, classRecord } = await createOwnedClass(app, {
    term: "Spring 2027",
  });
  const students = await Promise.all(
    STUDENT_NAMES.map((name, index) =>
      createLinkedStudent(app, classRecord, {
        name,
        externalId: `004187${index}`,
      }),
    ),
  );
  const [amara, bao, chloe, dmitri, elif, longNamedStudent, farid] = students;
  const session = await startSession(app, owner, classRecord);
  await postCurrentQr(app, {
    session,
    student: amara,
    installationId: "shared",
  });
  await postCurrentQr(app, {
    session,
    student: farid,
    installationId: "shared",
  });
  await postCurrentQr(app, { session, student: elif });
  app.context.clock.advanceSeconds(9 * 60);
  await postCurrentQr(app, { session, student: longNamedStudent });
  app.context.clock.advanceSeconds(3 * 60);
  await postCurrentQr(app, { session, student: bao });
  const assistant = await createAssistant(app, classRecord);
  await postEdit(
    app,
    { session, student: chloe, author: assistant },
    { status: "absent" },
  );
  await postEdit(
    app,
    { session, student: chloe },
    { status: "excused", note: "Athletics meet" },
  );
  return { owner, assistant, classRecord, session, absentStudent: dmitri };
}
