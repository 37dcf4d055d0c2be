import { useNavigation } from "@react-navigation/native";
import { joinDetails } from "@rostrum/ui";
import ChartColumn from "lucide-react-native/icons/chart-column";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { getLatestRounds, getQuestionStatus } from "../../utils/runState";
import MoreActionsMenu from "../MoreActionsMenu";

/** Ends a live run, opens any unopened question, or shows the results of a closed one. */
export default function MonitorMenu({ run, onOpenQuestion, onEnd }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();

  // The results screen would show the key of the open question.
  const listedQuestions = getLatestRounds(run.questions).filter(
    (question) => getQuestionStatus(question) !== "open",
  );
  const questionItems = listedQuestions.map((question) => {
    const { questionIndex } = question;
    const status = getQuestionStatus(question);
    return {
      icon: status === "unopened" ? CirclePlay : ChartColumn,
      label: question.prompt,
      description: joinDetails(
        t("answers:questionNumber", { number: questionIndex + 1 }),
        t(`status.${status}`),
      ),
      onPress: () =>
        status === "unopened"
          ? onOpenQuestion(questionIndex)
          : navigation.navigate("RunQuestion", {
              runId: run.id,
              questionIndex,
            }),
    };
  });
  const endItem = {
    icon: Flag,
    label: t(`end.action.${run.kind}`),
    isDestructive: true,
    onPress: onEnd,
  };

  return (
    <MoreActionsMenu title={run.title} items={[endItem, ...questionItems]} />
  );
}
