import { isDeepStrictEqual } from "node:util";
import { ApiError } from "../../lib/errors.js";

const SNAPSHOT_FIELDS = [
  "kind",
  "title",
  "category",
  "secondsPerQuestion",
  "questions",
];

/** Returns the stored form of a request's activity. `private` and "no class" imply each other unless it is public. */
export function normalizeActivity({
  kind,
  title,
  secondsPerQuestion,
  checkedInOnly,
  classId = null,
  visibility = "class",
  category = null,
}) {
  if (visibility === "public" && category === null) {
    throw new ApiError(
      400,
      "category_required",
      'Visibility "public" requires a category.',
    );
  }
  return {
    kind,
    title: title.trim(),
    secondsPerQuestion,
    checkedInOnly,
    category,
    classId: visibility === "private" ? null : classId,
    visibility:
      visibility === "class" && classId === null ? "private" : visibility,
  };
}

export function assertHasQuestions(activity) {
  if (activity.questionIds.length === 0) {
    throw new ApiError(
      409,
      "questions_required",
      `Activity ${activity.id} has no questions.`,
    );
  }
}

export function isPostOutdated(post, activity) {
  return SNAPSHOT_FIELDS.some(
    (field) => !isDeepStrictEqual(post[field], activity[field]),
  );
}
