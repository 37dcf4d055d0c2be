import { useServerTime } from "@rostrum/api";
import {
  Button,
  CountdownRing,
  FormError,
  getErrorMessage,
  Text,
  useAnnouncement,
} from "@rostrum/ui";
import { QuestionHeading } from "@rostrum/ui/answers";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSubmitAnswer } from "../../hooks/runs/useRun";
import {
  getQuestionDurationMs,
  getQuestionPhase,
  isAnswerComplete,
} from "../../utils/runState";
import AnswerInput from "./AnswerInput";
import QuestionOutcome from "./QuestionOutcome";
import RunFrame from "./RunFrame";
import RunNotices from "./RunNotices";
import StartQuestionButton from "./StartQuestionButton";

const TICK_INTERVAL_MS = 250;

/** Holds the draft answer, so give it a `key` that changes with the question. */
export default function RunQuestion({ state, refetchState }) {
  const { t } = useTranslation("runs");
  const { run, question, deadline } = state;
  const nowMs = useServerTime(TICK_INTERVAL_MS);
  const [answer, setAnswer] = useState({});
  const submitAnswer = useSubmitAnswer(run.id, question.id);
  // An answer in flight at the deadline can still be accepted.
  const phase = submitAnswer.isPending
    ? "answering"
    : getQuestionPhase(state, nowMs);
  const isAnswering = phase === "answering";
  const position = t("answers:position", {
    number: question.questionIndex + 1,
    total: run.questionCount,
  });
  useAnnouncement(isAnswering && `${position}. ${question.prompt}`);

  // The event omits per-student state: newly granted extra time, or an answer from an earlier round.
  useEffect(() => {
    if (phase === "time_up") refetchState();
  }, [phase, question.closedAt, refetchState]);

  const submitControls = (
    <>
      <FormError
        message={submitAnswer.error && getErrorMessage(submitAnswer.error)}
      />
      <Button
        label={t("answer.submit")}
        isDisabled={!isAnswerComplete(answer)}
        isLoading={submitAnswer.isPending}
        onPress={() => submitAnswer.mutate(answer)}
      />
    </>
  );
  const nextControls = run.pacing === "self_paced" && (
    <StartQuestionButton state={state} />
  );
  const remainingMs = Math.max(0, Date.parse(deadline) - nowMs);
  const isTimerVisible =
    isAnswering ||
    (run.pacing === "live" && question.closedAt === null && remainingMs > 0);
  const countdown = (
    <CountdownRing
      remainingMs={remainingMs}
      durationMs={getQuestionDurationMs(state)}
    />
  );

  return (
    <RunFrame run={run} footer={isAnswering ? submitControls : nextControls}>
      <QuestionHeading
        question={question}
        questionCount={run.questionCount}
        trailing={<View>{isTimerVisible && countdown}</View>}
      />
      {isAnswering ? (
        <>
          <RunNotices state={state} />
          <Text variant="caption">{t(`answer.hint.${question.type}`)}</Text>
          <AnswerInput
            question={question}
            answer={answer}
            onChange={setAnswer}
            isDisabled={submitAnswer.isPending}
          />
        </>
      ) : (
        <>
          {submitAnswer.error?.status === 409 && phase !== "revealed" && (
            <FormError message={getErrorMessage(submitAnswer.error)} />
          )}
          <QuestionOutcome state={state} phase={phase} />
        </>
      )}
    </RunFrame>
  );
}
