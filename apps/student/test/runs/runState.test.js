import {
  SERVER_TIME,
  buildQuestion,
  buildResponse,
  buildRunEvent,
  buildStudentState,
} from "../../../../dev/jest/runFixtures";
import {
  applyPublicState,
  getQuestionPhase,
  mergeFetchedState,
} from "../../utils/runState";

const nextQuestion = buildQuestion({ questionIndex: 1 });
const answeredState = buildStudentState({ response: buildResponse(1) });

test("applyPublicState ignores an event with an older stateVersion", () => {
  expect(applyPublicState(answeredState, buildRunEvent(1, null))).toBe(
    answeredState,
  );
});

test("applyPublicState clears the response for a new question", () => {
  expect(
    applyPublicState(answeredState, buildRunEvent(3, nextQuestion)).response,
  ).toBeNull();
});

test("applyPublicState keeps the response when its question closes", () => {
  const event = buildRunEvent(3, buildQuestion({ closedAt: SERVER_TIME }));

  expect(applyPublicState(answeredState, event).response).toEqual(
    answeredState.response,
  );
});

test("applyPublicState applies timeMultiplier to a new question's deadline", () => {
  const state = buildStudentState({ timeMultiplier: 1.5 });

  expect(applyPublicState(state, buildRunEvent(3, nextQuestion)).deadline).toBe(
    "2031-03-03T10:07:30.000Z",
  );
});

test("mergeFetchedState keeps a question that opened during the request", () => {
  const cachedState = applyPublicState(
    answeredState,
    buildRunEvent(3, nextQuestion),
  );

  expect(mergeFetchedState(cachedState, answeredState).question).toEqual(
    nextQuestion,
  );
});

test("mergeFetchedState keeps an answer that was stored during the request", () => {
  expect(
    mergeFetchedState(answeredState, buildStudentState()).response,
  ).toEqual(answeredState.response);
});

test("getQuestionPhase is time_up after the deadline of an open question", () => {
  const state = buildStudentState();

  expect(getQuestionPhase(state, Date.parse(state.deadline) + 1)).toBe(
    "time_up",
  );
});
