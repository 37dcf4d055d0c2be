import { defineRequiredText } from "@rostrum/ui";
import { t } from "i18next";
import { array, number, object, string } from "yup";

const getSecondsMessage = () => t("activities:editor.secondsRange");

export const activityFormSchema = object({
  title: defineRequiredText(200, () => t("activities:editor.titleRequired")),
  questions: array().max(100, ({ max }) =>
    t("activities:editor.tooManyQuestions", { max }),
  ),
  secondsPerQuestion: number()
    .typeError(getSecondsMessage)
    .required(getSecondsMessage)
    .integer(getSecondsMessage)
    .min(10, getSecondsMessage)
    .max(600, getSecondsMessage),
  category: string()
    .nullable()
    .when("isPublic", {
      is: true,
      then: (schema) =>
        schema.required(() => t("activities:editor.categoryRequired")),
    }),
});

/** Keeps the fields that the editor shows, so that a bank question equals the activity's copy of it. */
export function toFormQuestion({ id, type, prompt }) {
  return { id, type, prompt };
}

export function getActivityFormValues(activity, defaultClassId = null) {
  return {
    kind: activity?.kind ?? "quiz",
    title: activity?.title ?? "",
    questions: activity?.questions.map(toFormQuestion) ?? [],
    classId: activity ? activity.classId : defaultClassId,
    secondsPerQuestion: String(activity?.secondsPerQuestion ?? 30),
    checkedInOnly: activity?.checkedInOnly ?? false,
    isPublic: activity?.visibility === "public",
    category: activity?.category ?? null,
  };
}

/** The server stores visibility "class" without a class as "private". */
export function getActivityBody({ questions, isPublic, ...fields }) {
  return {
    ...fields,
    questionIds: questions.map((question) => question.id),
    visibility: isPublic ? "public" : "class",
  };
}
