import { useNavigation } from "@react-navigation/native";
import { IconButton, joinDetails, MenuSheet } from "@rostrum/ui";
import ChartColumn from "lucide-react-native/icons/chart-column";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { getLatestRounds, getQuestionStatus } from "../../utils/runState";

/** Ends a live run, opens any unopened question, or shows the results of an opened one. */
export default function MonitorMenu({ run, onOpenQuestion, onEnd }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const menuRef = useRef(null);

  const questionItems = getLatestRounds(run.questions).map((question) => {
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
    <>
      <IconButton
        icon={Ellipsis}
        label={t("common:moreActions")}
        onPress={() => menuRef.current.open()}
      />
      <MenuSheet
        ref={menuRef}
        title={run.title}
        titleVariant="subtitle"
        items={[endItem, ...questionItems]}
      />
    </>
  );
}
