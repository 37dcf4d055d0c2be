import { useNavigation } from "@react-navigation/native";
import { useServerTime } from "@rostrum/api";
import {
  Badge,
  Card,
  CountdownRing,
  LiveCounter,
  MS_PER_SECOND,
  Notice,
  TextButton,
} from "@rostrum/ui";
import { Distribution, QuestionHeading } from "@rostrum/ui/answers";
import Eye from "lucide-react-native/icons/eye";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { getPendingExtraTime, getQuestionStatus } from "../../utils/runState";

const RING_INTERVAL_MS = 250;

function QuestionCountdown({ run, question }) {
  const nowMs = useServerTime(RING_INTERVAL_MS);
  return (
    <CountdownRing
      remainingMs={Math.max(0, Date.parse(question.closesAt) - nowMs)}
      durationMs={run.secondsPerQuestion * MS_PER_SECOND}
    />
  );
}

function ExtraTimeNotice({ run }) {
  const { t } = useTranslation("runs");
  const { studentCount, remainingMs } = getPendingExtraTime(
    run,
    useServerTime(MS_PER_SECOND),
  );
  if (studentCount === 0) return null;

  const seconds = Math.ceil(remainingMs / MS_PER_SECOND);
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      message={t("extraTime.notice", { count: studentCount, seconds })}
    />
  );
}

/** The current question of a live run. Its key stays hidden until it closes, in case the phone is mirrored. */
export default function MonitorQuestion({ run, question }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const status = getQuestionStatus(question);
  const isOpen = status === "open";

  return (
    <>
      <QuestionHeading
        question={question}
        questionCount={run.questionCount}
        trailing={
          isOpen ? (
            <QuestionCountdown run={run} question={question} />
          ) : (
            <Badge
              icon={status === "revealed" ? Eye : Lock}
              label={t(`status.${status}`)}
            />
          )
        }
      />
      <Card variant="brand">
        <LiveCounter
          count={question.distribution.answeredCount}
          total={question.eligibleCount}
          label={t("monitor.answered")}
        />
      </Card>
      <ExtraTimeNotice run={run} />
      <Distribution question={question} isKeyVisible={!isOpen} />
      {!isOpen && run.kind === "quiz" && question.type !== "rating" && (
        <TextButton
          icon={Pencil}
          label={t("monitor.correct")}
          onPress={() =>
            navigation.navigate("RunQuestion", {
              runId: run.id,
              questionIndex: question.questionIndex,
            })
          }
        />
      )}
    </>
  );
}
