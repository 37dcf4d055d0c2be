import { PlaceholderScreen, StackHeader } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import QuestionForm from "../../components/questions/QuestionForm";
import { returnQuestions } from "../../hooks/library/useReturnedQuestions";
import { useQuestion } from "../../hooks/library/useQuestions";

/** With `isForActivity`, the saved question returns to the activity editor below. */
export default function QuestionEditorScreen({ navigation, route }) {
  const { t } = useTranslation("questions");
  const { questionId, isForActivity } = route.params ?? {};
  const query = useQuestion(questionId);
  const header = (
    <StackHeader title={questionId ? t("editor.title") : t("new")} />
  );

  function handleSaved(question) {
    if (isForActivity) returnQuestions(navigation, [question]);
    else navigation.goBack();
  }

  if (questionId && !query.data) {
    return <PlaceholderScreen skeleton="form" header={header} query={query} />;
  }
  return (
    <QuestionForm question={query.data} header={header} onSaved={handleSaved} />
  );
}
