import { useNavigation } from "@react-navigation/native";
import { Button, ButtonRow, Field, Section, Text } from "@rostrum/ui";
import { useField } from "formik";
import keyBy from "lodash/keyBy";
import unionBy from "lodash/unionBy";
import LibraryBig from "lucide-react-native/icons/library-big";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useReturnedQuestions } from "../../hooks/library/useReturnedQuestions";
import { toFormQuestion } from "../../utils/activities/activityForm";
import ActivityQuestionRow from "./ActivityQuestionRow";

export default function ActivityQuestionsField() {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const [{ value: questions }, { error }, { setValue }] = useField("questions");

  // An edited question keeps its index, and a new one is appended.
  useReturnedQuestions((returnedQuestions) => {
    const returnedById = keyBy(returnedQuestions, "id");
    setValue(
      unionBy(questions, returnedQuestions, "id").map((question) =>
        toFormQuestion(returnedById[question.id] ?? question),
      ),
    );
  });

  function moveQuestion(question, toIndex) {
    const reordered = questions.filter((other) => other !== question);
    reordered.splice(toIndex, 0, question);
    setValue(reordered);
    AccessibilityInfo.announceForAccessibility(
      t("editor.moved", { number: toIndex + 1 }),
    );
  }

  function openQuestionEditor(questionId) {
    navigation.navigate("QuestionEditor", { questionId, isForActivity: true });
  }

  function openPicker() {
    navigation.navigate("QuestionPicker", {
      includedIds: questions.map((question) => question.id),
    });
  }

  return (
    <Section title={t("questions:title")}>
      {questions.length === 0 && (
        <Text variant="caption">{t("editor.noQuestions")}</Text>
      )}
      {questions.map((question, index) => (
        <ActivityQuestionRow
          key={question.id}
          question={question}
          index={index}
          isLast={index === questions.length - 1}
          onMove={(toIndex) => moveQuestion(question, toIndex)}
          onEdit={() => openQuestionEditor(question.id)}
          onRemove={() =>
            setValue(questions.filter((other) => other !== question))
          }
        />
      ))}
      <Field error={error}>
        <ButtonRow>
          <Button
            variant="secondary"
            icon={LibraryBig}
            label={t("editor.pickQuestions")}
            onPress={openPicker}
          />
          <Button
            variant="secondary"
            icon={Plus}
            label={t("editor.writeQuestion")}
            onPress={openQuestionEditor}
          />
        </ButtonRow>
      </Field>
    </Section>
  );
}
