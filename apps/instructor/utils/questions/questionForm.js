import { defineRequiredText, formatChoiceLetter } from "@rostrum/ui";
import { t } from "i18next";
import times from "lodash/times";
import uniq from "lodash/uniq";
import { mixed, object } from "yup";
import { hasWrittenChoices } from "./questionTypes";

export const MIN_CHOICES = 2;
export const MAX_CHOICES = 8;
const INITIAL_CHOICE_COUNT = 4;
const MAX_ANSWER_LENGTH = 200;
const MAX_ACCEPTED_ANSWERS = 20;
const MAX_TAGS = 10;
const MAX_TAG_LENGTH = 50;

/** `key` identifies the choice's row while other rows are added and removed. */
export function createChoice(key, text = "", isCorrect = false) {
  return { key, text, isCorrect };
}

// Formik validates an empty string as `undefined`, hence the default values in this file.
function splitList(separator, text = "") {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}

export function splitTags(tagsText) {
  return splitList(/,|(?:^|\s)#/, tagsText);
}

function getChoiceText({ text = "" }) {
  return text.trim();
}

function findChoicesError(choices, { type }) {
  if (!hasWrittenChoices(type)) return undefined;
  const texts = choices.map(getChoiceText).filter(Boolean);
  const emptyKeyIndex = choices.findIndex(
    (choice) => choice.isCorrect && !getChoiceText(choice),
  );
  if (texts.length < MIN_CHOICES) return t("questions:reasons.too_few_choices");
  if (emptyKeyIndex !== -1) {
    return t("questions:editor.emptyKey", {
      letter: formatChoiceLetter(emptyKeyIndex),
    });
  }
  if (uniq(texts).length < texts.length) {
    return t("questions:reasons.choice_repeated");
  }
  if (texts.some((text) => text.length > MAX_ANSWER_LENGTH)) {
    return t("questions:reasons.choice_too_long");
  }
}

function findAcceptedAnswersError(text, { type }) {
  const answers = type === "short_text" ? splitList("\n", text) : [];
  if (answers.length > MAX_ACCEPTED_ANSWERS) {
    return t("questions:reasons.too_many_answers");
  }
  if (answers.some((answer) => answer.length > MAX_ANSWER_LENGTH)) {
    return t("questions:reasons.answer_too_long");
  }
}

function findTagsError(text) {
  const tags = splitTags(text);
  if (tags.length > MAX_TAGS) return t("questions:reasons.too_many_tags");
  if (tags.some((tag) => tag.length > MAX_TAG_LENGTH)) {
    return t("questions:reasons.tag_too_long");
  }
}

/** `findError(value, formValues)` returns the message for an invalid value. */
function defineField(findError) {
  return mixed().test((value, { parent, createError }) => {
    const message = findError(value, parent);
    return message ? createError({ message }) : true;
  });
}

export const questionFormSchema = object({
  prompt: defineRequiredText(500, () => t("questions:editor.promptRequired")),
  choices: defineField(findChoicesError),
  acceptedAnswersText: defineField(findAcceptedAnswersError),
  tagsText: defineField(findTagsError),
});

/** The form keeps the fields of every type, so switching types loses nothing before saving. */
export function getQuestionFormValues(question) {
  const {
    type = "single",
    prompt = "",
    choices,
    correct,
    acceptedAnswers,
    tags = [],
  } = question ?? {};
  return {
    type,
    prompt,
    choices:
      choices && hasWrittenChoices(type)
        ? choices.map((text, index) =>
            createChoice(index, text, correct?.includes(index)),
          )
        : times(INITIAL_CHOICE_COUNT, (index) => createChoice(index)),
    trueFalseIndex: type === "true_false" && correct ? correct[0] : null,
    acceptedAnswersText: acceptedAnswers?.join("\n") ?? "",
    tagsText: tags.join(", "),
  };
}

/** Several correct choices are cleared for type "single", where the author must pick one. */
export function changeQuestionType(values, type) {
  const correctCount = values.choices.filter(
    (choice) => choice.isCorrect,
  ).length;
  if (type !== "single" || correctCount <= 1) return { ...values, type };
  return {
    ...values,
    type,
    choices: values.choices.map((choice) => ({ ...choice, isCorrect: false })),
  };
}

function getAnswerFields({
  type,
  choices,
  trueFalseIndex,
  acceptedAnswersText,
}) {
  if (type === "rating") return {};
  if (type === "true_false") {
    return { correct: trueFalseIndex === null ? null : [trueFalseIndex] };
  }
  if (type === "short_text") {
    return { acceptedAnswers: splitList("\n", acceptedAnswersText) };
  }
  const filledChoices = choices.filter(getChoiceText);
  return {
    choices: filledChoices.map(getChoiceText),
    correct: filledChoices.flatMap(({ isCorrect }, index) =>
      isCorrect ? [index] : [],
    ),
  };
}

export function getQuestionBody(values) {
  return {
    type: values.type,
    prompt: values.prompt,
    tags: splitTags(values.tagsText),
    ...getAnswerFields(values),
  };
}
