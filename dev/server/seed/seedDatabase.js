import { randomUUID } from "node:crypto";
import { addMilliseconds, MS_PER_DAY } from "../../../server/src/lib/time.js";
import { hashPassword } from "../../../server/src/modules/auth/passwords.js";
import { insertRows } from "../../../server/test/support/bulkFactories.js";
import {
  createAccount,
  createClass,
} from "../../../server/test/support/factories.js";
import { requestJson } from "../../../server/test/support/requests.js";
import * as content from "./content.js";
import { insertSession } from "./history.js";
import { LOGIN_PASSWORD, LOGINS } from "./logins.js";
import { createPeople } from "./people.js";

const TERM_LENGTH_DAYS = 84;

const COURSES = [
  {
    name: "Biology 101",
    defaultMode: "hybrid",
    studentCount: 240,
    weekdays: [1, 3],
    hour: 10,
    activities: [content.CELL_QUIZ, content.ENZYME_QUIZ, content.EXIT_POLL],
  },
  {
    name: "Genetics",
    defaultMode: "in_class",
    studentCount: 118,
    weekdays: [2, 4],
    hour: 13,
    activities: [content.GENETICS_QUIZ],
  },
  {
    name: "Cell Biology Lab",
    defaultMode: "in_class",
    studentCount: 36,
    weekdays: [5],
    hour: 9,
    activities: [],
  },
];

const POSTS = [
  {
    author: {
      displayName: "Mei Tanaka",
      institution: "Harbor College",
      bio: "Plant biologist. I teach large first-year classes.",
    },
    category: "biology",
    activity: content.PHOTOSYNTHESIS_QUIZ,
  },
  {
    author: {
      displayName: "Jonas Weber",
      institution: "Northfield University",
    },
    category: "teaching",
    activity: content.EXIT_POLL,
  },
  {
    author: { displayName: "Priya Raman", institution: "Lakeside Institute" },
    category: "statistics",
    activity: content.STATISTICS_QUIZ,
  },
];

async function publishActivity(
  app,
  owner,
  { questions: questionBodies, tags, ...fields },
) {
  const questions = [];
  for (const body of questionBodies) {
    questions.push(
      await requestJson(app, owner, "POST /questions", { ...body, tags }),
    );
  }
  const activity = await requestJson(app, owner, "POST /activities", {
    ...fields,
    questionIds: questions.map(({ id }) => id),
  });
  await requestJson(app, owner, `POST /activities/${activity.id}/publish`);
  return { ...activity, questions };
}

function listMeetingTimes({ weekdays, hour }, termStart) {
  const days = Array.from({ length: TERM_LENGTH_DAYS - 1 }, (_, index) =>
    addMilliseconds(termStart, (index + 1) * MS_PER_DAY),
  );
  return days
    .filter((day) => weekdays.includes(day.getDay()))
    .map((day) => new Date(day.setHours(hour, 0, 0, 0)));
}

async function seedCourse(app, course, { owner, people, termStart }) {
  const classRecord = await createClass(app, owner, {
    name: course.name,
    defaultMode: course.defaultMode,
    term: `${termStart.getMonth() < 6 ? "Spring" : "Fall"} ${termStart.getFullYear()}`,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    createdAt: termStart,
  });
  const classId = classRecord.id;
  const roster = people
    .slice(0, course.studentCount)
    .map((person) => ({ ...person, id: randomUUID() }));
  await insertRows(
    app,
    "students",
    roster.map(({ id, externalId, name, email, accountId }) => ({
      id,
      classId,
      externalId,
      name,
      email,
      accountId,
      linkedAt: accountId && termStart,
      enrolledAt: accountId ? termStart : app.context.clock.now(),
    })),
  );

  const activities = [];
  for (const activity of course.activities) {
    activities.push(
      await publishActivity(app, owner, { ...activity, classId }),
    );
  }

  const students = roster.filter((student) => student.accountId);
  for (const [index, startedAt] of listMeetingTimes(
    course,
    termStart,
  ).entries()) {
    // One session in each cycle has no activity.
    const activity = activities[index % (activities.length + 1)];
    await insertSession(app, {
      classRecord,
      students,
      startedAt,
      activity,
      randomKey: `${course.name} ${index}`,
    });
  }
}

async function seedCommunity(app, reader) {
  const authors = [];
  for (const { author: profile, category, activity } of POSTS) {
    const author = await createAccount(app, profile);
    await publishActivity(app, author, {
      ...activity,
      category,
      visibility: "public",
    });
    authors.push(author);
  }

  const { items: posts } = await requestJson(
    app,
    reader,
    "GET /community/posts",
  );
  for (const [index, post] of posts.entries()) {
    for (const author of authors.slice(index)) {
      await requestJson(app, author, `PUT /community/posts/${post.id}/like`);
    }
  }
  await requestJson(
    app,
    reader,
    `POST /community/posts/${posts[0].id}/comments`,
    { body: "The first question started a great discussion. Thank you!" },
  );
  await requestJson(app, reader, `PUT /community/follows/${authors[0].id}`);
}

/** Fills an empty database with the test logins, three classes with a term of history, and community posts. */
export async function seedDatabase(app) {
  const passwordHash = await hashPassword(LOGIN_PASSWORD);
  const termStart = addMilliseconds(
    app.context.clock.now(),
    -TERM_LENGTH_DAYS * MS_PER_DAY,
  );
  const createLogin = ({ email, displayName }, overrides) =>
    createAccount(app, { email, displayName, passwordHash, ...overrides });

  await createLogin(LOGINS.freeInstructor);
  await createLogin(LOGINS.newStudent);
  const owner = await createLogin(LOGINS.paidInstructor, {
    plan: "professor",
    institution: "Example University",
  });

  const people = createPeople(
    Math.max(...COURSES.map((course) => course.studentCount)),
  );
  const accountRows = people
    .filter((person) => person.accountId)
    .map(({ accountId, email, name }) => ({
      id: accountId,
      email,
      displayName: name,
      passwordHash,
      createdAt: termStart,
    }));
  await insertRows(app, "accounts", accountRows);

  for (const course of COURSES) {
    await seedCourse(app, course, { owner, people, termStart });
  }
  await seedCommunity(app, owner);
}
