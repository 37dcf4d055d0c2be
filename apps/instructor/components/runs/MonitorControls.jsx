import { Button, ButtonRow, theme } from "@rostrum/ui";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Eye from "lucide-react-native/icons/eye";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { findNextQuestion, getQuestionStatus } from "../../utils/runState";

/** `commands` is the result of `useQuestionCommands`; `question` is undefined before the first one opens. */
export default function MonitorControls({ run, question, commands, onEnd }) {
  const { t } = useTranslation("runs");
  const { sendCommand, pendingCommand } = commands;
  const status = question && getQuestionStatus(question);
  const nextQuestion = findNextQuestion(run);

  function getCommandProps(command, { questionIndex }) {
    return {
      isLoading: pendingCommand === command,
      onPress() {
        sendCommand(command, questionIndex);
      },
    };
  }

  return (
    <View style={[styles.controls, pendingCommand && styles.pending]}>
      {status === "closed" && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Repeat}
            label={t("monitor.askAgain")}
            {...getCommandProps("askAgain", question)}
          />
          <Button
            variant="secondary"
            icon={Eye}
            label={t("monitor.reveal")}
            {...getCommandProps("reveal", question)}
          />
        </ButtonRow>
      )}
      <ButtonRow>
        {status === "open" && (
          <Button
            variant="secondary"
            label={t("monitor.close")}
            {...getCommandProps("close", question)}
          />
        )}
        {nextQuestion ? (
          <Button
            icon={!question && Play}
            trailingIcon={question && ArrowRight}
            label={question ? t("monitor.next") : t("monitor.openFirst")}
            {...getCommandProps("open", nextQuestion)}
          />
        ) : (
          <Button label={t(`end.action.${run.kind}`)} onPress={onEnd} />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: theme.spacing.sm },
  pending: { pointerEvents: "none" },
});
