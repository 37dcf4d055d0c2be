import { useNavigation } from "@react-navigation/native";
import { useServices } from "@rostrum/account";
import { useIsSocketDisconnected } from "@rostrum/api";
import { IconButton, Screen, ScrollContent, StackHeader } from "@rostrum/ui";
import QrCode from "lucide-react-native/icons/qr-code";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useQuestionCommands } from "../../hooks/runs/useQuestionCommands";
import { describeRun, getLatestRounds } from "../../utils/runState";
import DisplayButton from "../display/DisplayButton";
import EndRunSheet from "./EndRunSheet";
import MonitorControls from "./MonitorControls";
import MonitorMenu from "./MonitorMenu";
import MonitorOverview from "./MonitorOverview";
import MonitorQuestion from "./MonitorQuestion";
import QuestionSteps from "./QuestionSteps";

export default function LiveMonitor({ query }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const { useKeepAwake } = useServices();
  const isDisconnected = useIsSocketDisconnected();
  const endSheetRef = useRef(null);
  const run = query.data;
  const commands = useQuestionCommands(run);
  const questions = getLatestRounds(run.questions);
  const question = questions.find(
    ({ questionIndex }) => questionIndex === run.currentQuestionIndex,
  );
  useKeepAwake();

  const handleOpenQuestion = (questionIndex) =>
    commands.sendCommand("open", questionIndex);
  const handleEnd = () => endSheetRef.current.open();

  const headerActions = (
    <>
      {run.sessionId !== null && (
        <IconButton
          icon={QrCode}
          label={t("monitor.showQr")}
          onPress={() =>
            navigation.navigate(
              "LiveSession",
              { sessionId: run.sessionId },
              { pop: true },
            )
          }
        />
      )}
      <DisplayButton classId={run.classId} />
      <MonitorMenu
        run={run}
        onOpenQuestion={handleOpenQuestion}
        onEnd={handleEnd}
      />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={run.title}
          subtitle={describeRun(run)}
          actions={headerActions}
        />
      }
      footer={
        <MonitorControls
          run={run}
          question={question}
          commands={commands}
          onEnd={handleEnd}
        />
      }
      offlineMessage={t("common:liveNeedsConnection")}
      isDisconnected={isDisconnected}
    >
      <ScrollContent key={question?.id} onRefresh={query.refetch}>
        {question && questions.length > 1 && (
          <QuestionSteps questions={questions} />
        )}
        {question ? (
          <MonitorQuestion run={run} question={question} />
        ) : (
          <MonitorOverview run={run} onOpenQuestion={handleOpenQuestion} />
        )}
      </ScrollContent>
      <EndRunSheet ref={endSheetRef} run={run} />
    </Screen>
  );
}
