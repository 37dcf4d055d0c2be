import { FormScreen, Notice, showToast, TextField, useForm } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useSaveQuestion } from "../../hooks/library/useQuestions";
import {
  changeQuestionType,
  getQuestionBody,
  getQuestionFormValues,
  questionFormSchema,
} from "../../utils/questions/questionForm";
import { QUESTION_TYPES } from "../../utils/questions/questionTypes";
import ChipSelect from "../ChipSelect";
import AnswerFields from "./AnswerFields";
import QuestionSource from "./QuestionSource";
import TagsField from "./TagsField";

/** Edits `question`, or creates one when it is undefined. `onSaved` receives the stored question. */
export default function QuestionForm({ question, header, onSaved }) {
  const { t } = useTranslation("questions");
  const saveMutation = useSaveQuestion(question?.id);
  const form = useForm({
    initialValues: getQuestionFormValues(question),
    validationSchema: questionFormSchema,
    async onSubmit(values) {
      const body = getQuestionBody(values);
      onSaved(await saveMutation.mutateAsync(body));
      showToast(t("editor.saved"));
    },
  });

  return (
    <FormScreen form={form} header={header} submitLabel={t("editor.save")}>
      {question?.sourcePostId && <QuestionSource question={question} />}
      <ChipSelect
        label={t("filters.type")}
        options={QUESTION_TYPES.map((type) => ({
          value: type,
          label: t(`common:questionType.${type}`),
        }))}
        value={form.values.type}
        onChange={(type) =>
          form.setValues(changeQuestionType(form.values, type))
        }
      />
      <TextField
        name="prompt"
        label={t("editor.prompt")}
        placeholder={t("editor.promptPlaceholder")}
        multiline
      />
      <AnswerFields />
      <TagsField />
      {question?.activities?.length > 0 && (
        <Notice
          message={t("editor.usedIn", { count: question.activities.length })}
        />
      )}
    </FormScreen>
  );
}
