import { MS_PER_SECOND } from "@rostrum/ui";

// The per-student fields of a run that is known only from an event, until its state is fetched.
const DEFAULT_OWN_STATE = {
  timeMultiplier: 1,
  needsCheckIn: false,
  response: null,
  nextQuestionIndex: null,
};

export function getQuestionDurationMs({ run, timeMultiplier }) {
  return run.secondsPerQuestion * timeMultiplier * MS_PER_SECOND;
}

/** Returns `state` of a live run with the `run` and `question` of a newer event. */
export function applyPublicState(state, { run, question }) {
  if (state && state.run.stateVersion >= run.stateVersion) return state;
  const nextState = { ...DEFAULT_OWN_STATE, ...state, run, question };
  const deadline =
    question &&
    new Date(Date.parse(question.openedAt) + getQuestionDurationMs(nextState));
  return {
    ...nextState,
    deadline: deadline && deadline.toISOString(),
    response: state?.question?.id === question?.id ? nextState.response : null,
  };
}

/** Keeps an event or an answer that arrived while the request for `fetchedState` was in flight. */
export function mergeFetchedState(cachedState, fetchedState) {
  if (!cachedState) return fetchedState;
  const state =
    fetchedState.run.pacing === "live"
      ? applyPublicState(fetchedState, cachedState)
      : fetchedState;
  const isSameQuestion = cachedState.question?.id === state.question?.id;
  return isSameQuestion
    ? { ...state, response: state.response ?? cachedState.response }
    : state;
}

/** @returns {"answering" | "submitted" | "time_up" | "revealed"} */
export function getQuestionPhase({ question, response, deadline }, nowMs) {
  if (question.revealedAt !== null) return "revealed";
  if (response !== null) return "submitted";
  return question.closedAt !== null || nowMs > Date.parse(deadline)
    ? "time_up"
    : "answering";
}

/** @returns {"voided" | "unanswered" | "unscored" | "correct" | "incorrect"} */
export function getRevealedOutcome({ question, response }) {
  if (question.voided) return "voided";
  if (response === null) return "unanswered";
  if (question.normalizedKey === null) return "unscored";
  return question.normalizedKey.includes(response.normalizedAnswer)
    ? "correct"
    : "incorrect";
}

export function isAnswerComplete({ choiceIndexes, text, rating }) {
  return Boolean(choiceIndexes?.length || text?.trim() || rating);
}

export function hasUnstartedQuestion(run) {
  return (
    run.pacing === "self_paced" &&
    run.endedAt === null &&
    run.startedCount < run.questionCount
  );
}
