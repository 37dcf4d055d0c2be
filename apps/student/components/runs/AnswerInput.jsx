import { Input } from "@rostrum/ui";
import { ChoiceList } from "@rostrum/ui/answers";
import { useTranslation } from "react-i18next";
import RatingInput from "./RatingInput";

const MAX_TEXT_LENGTH = 200;

/** `answer` has the shape that the API takes: `{ choiceIndexes }`, `{ text }` or `{ rating }`. */
export default function AnswerInput({
  question,
  answer,
  onChange,
  isDisabled,
}) {
  const { t } = useTranslation("answers");

  if (question.type === "short_text") {
    return (
      <Input
        label={t("ownAnswer")}
        placeholder={t("ownAnswer")}
        value={answer.text ?? ""}
        onChangeText={(text) => onChange({ text })}
        maxLength={MAX_TEXT_LENGTH}
        readOnly={isDisabled}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    );
  }
  if (question.type === "rating") {
    return (
      <RatingInput
        label={question.prompt}
        value={answer.rating}
        onChange={(rating) => onChange({ rating })}
        isDisabled={isDisabled}
      />
    );
  }
  return (
    <ChoiceList
      question={question}
      selectedIndexes={answer.choiceIndexes ?? []}
      onChange={(choiceIndexes) => onChange({ choiceIndexes })}
      isDisabled={isDisabled}
    />
  );
}
