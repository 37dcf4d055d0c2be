import { useNavigation } from "@react-navigation/native";
import { Button, FormError, getErrorMessage } from "@rostrum/ui";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { useStartQuestion } from "../../hooks/runs/useRun";

/** Starts the timer of the next question of a self-paced run, or leaves after the last one. */
export default function StartQuestionButton({ state }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const { run, question, nextQuestionIndex } = state;
  const startQuestion = useStartQuestion(run.id);

  if (nextQuestionIndex === null) {
    return <Button label={t("common:done")} onPress={navigation.goBack} />;
  }
  return (
    <>
      <FormError
        message={startQuestion.error && getErrorMessage(startQuestion.error)}
      />
      <Button
        icon={question ? ArrowRight : Play}
        label={
          question ? t("selfPaced.next") : t(`selfPaced.start.${run.kind}`)
        }
        isLoading={startQuestion.isPending}
        onPress={() => startQuestion.mutate(nextQuestionIndex)}
      />
    </>
  );
}
