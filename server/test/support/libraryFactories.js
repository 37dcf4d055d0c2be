import { insertRow } from "./factories.js";
import { requestJson } from "./requests.js";

export const QUESTION_BODY = {
  type: "single",
  prompt: "Which organelle makes most of a cell's ATP?",
  choices: ["Ribosome", "Mitochondrion", "Golgi apparatus", "Lysosome"],
  correct: [1],
};

export function createQuestion(app, owner, overrides) {
  const body = overrides?.type ? overrides : { ...QUESTION_BODY, ...overrides };
  return requestJson(app, owner, "POST /questions", body);
}

/** Creates a draft quiz. Without `questionIds` it gets one new question. */
export async function createActivity(app, owner, overrides) {
  return requestJson(app, owner, "POST /activities", {
    kind: "quiz",
    title: "Cell structure check",
    questionIds: overrides?.questionIds ?? [
      (await createQuestion(app, owner)).id,
    ],
    ...overrides,
  });
}

export async function createPublishedActivity(app, owner, overrides) {
  const { id } = await createActivity(app, owner, overrides);
  return requestJson(app, owner, `POST /activities/${id}/publish`);
}

/** Publishes a public activity and resolves with its post. `overrides` are activity fields. */
export async function createPost(app, author, overrides) {
  const { postId } = await createPublishedActivity(app, author, {
    visibility: "public",
    category: "biology",
    ...overrides,
  });
  return requestJson(app, author, `GET /community/posts/${postId}`);
}

export function createComment(app, author, post, body = "This worked well.") {
  return requestJson(app, author, `POST /community/posts/${post.id}/comments`, {
    body,
  });
}

/** Inserts a run of `activity` that has no run questions. */
export function insertActivityRun(app, activity, overrides) {
  return insertRow(app, "runs", {
    classId: activity.classId,
    activityId: activity.id,
    kind: activity.kind,
    title: activity.title,
    secondsPerQuestion: activity.secondsPerQuestion,
    startedAt: app.context.clock.now(),
    ...overrides,
  });
}

/** Follows `nextCursor` from `path`, which has a query string, and resolves with the items of all pages. */
export async function listAllPages(app, actor, path, cursor) {
  const page = await requestJson(
    app,
    actor,
    `GET ${path}${cursor ? `&cursor=${cursor}` : ""}`,
  );
  if (!page.nextCursor) return page.items;
  return [
    ...page.items,
    ...(await listAllPages(app, actor, path, page.nextCursor)),
  ];
}

export async function listPrompts(app, owner, filters) {
  const questions = await listAllPages(
    app,
    owner,
    `/questions?limit=2&${new URLSearchParams(filters)}`,
  );
  return questions.map((question) => question.prompt);
}
