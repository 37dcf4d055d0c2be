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
  const startMutation = useStartQuestion(run.id);

  if (nextQuestionIndex === null) {
    return <Button label={t("common:done")} onPress={navigation.goBack} />;
  }
  return (
    <>
      <FormError
        message={startMutation.error && getErrorMessage(startMutation.error)}
      />
      <Button
        icon={!question && Play}
        trailingIcon={question && ArrowRight}
        label={
          question ? t("selfPaced.next") : t(`selfPaced.start.${run.kind}`)
        }
        isLoading={startMutation.isPending}
        onPress={() => startMutation.mutate(nextQuestionIndex)}
      />
    </>
  );
}
