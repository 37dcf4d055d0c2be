import { Notice, TextField } from "@rostrum/ui";
import { useFormikContext } from "formik";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import ChipSelect from "../ChipSelect";
import ChoicesField from "./ChoicesField";

/** The part of the question form that depends on the question's type. */
export default function AnswerFields() {
  const { t } = useTranslation("questions");
  const { values, setFieldValue } = useFormikContext();

  switch (values.type) {
    case "true_false":
      return (
        <ChipSelect
          label={t("editor.correctAnswer")}
          options={[
            { value: 0, label: t("editor.true") },
            { value: 1, label: t("editor.false") },
            { value: null, label: t("editor.unscored") },
          ]}
          value={values.trueFalseIndex}
          onChange={(index) => setFieldValue("trueFalseIndex", index)}
        />
      );
    case "short_text":
      return (
        <TextField
          name="acceptedAnswersText"
          label={t("editor.acceptedAnswers")}
          placeholder={t("editor.acceptedAnswersPlaceholder")}
          hint={t("editor.acceptedAnswersHint")}
          autoCapitalize="none"
          autoCorrect={false}
          multiline
        />
      );
    case "rating":
      return <Notice icon={Star} message={t("preview.rating")} />;
    default:
      return <ChoicesField isMultiple={values.type === "multiple"} />;
  }
}
