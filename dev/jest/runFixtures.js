export const CLASS_ID = "00000000-0000-4000-8000-0000000000c1";
export const RUN_ID = "00000000-0000-4000-8000-0000000000d1";
export const ACTIVITY_ID = "00000000-0000-4000-8000-0000000000a1";
// Far from the device's clock, so a timer passes only when it follows the server's.
export const SERVER_TIME = "2031-03-03T10:00:00.000Z";
export const PROMPT = "Which organelle makes most of a cell's ATP?";

export function buildRun(overrides) {
  return {
    id: RUN_ID,
    classId: CLASS_ID,
    className: "Biology 101",
    activityId: ACTIVITY_ID,
    sessionId: null,
    kind: "quiz",
    pacing: "live",
    title: "Cell structure check",
    questionCount: 2,
    secondsPerQuestion: 300,
    checkedInOnly: false,
    anonymous: false,
    startedAt: SERVER_TIME,
    closesAt: null,
    endedAt: null,
    stateVersion: 2,
    ...overrides,
  };
}

/** An open question, as students receive it. */
export function buildQuestion({ questionIndex = 0, ...overrides } = {}) {
  return {
    id: `00000000-0000-4000-8000-0000000000e${questionIndex}`,
    questionIndex,
    roundNumber: 1,
    type: "single",
    prompt: PROMPT,
    choices: ["Ribosome", "Mitochondrion"],
    voided: false,
    openedAt: SERVER_TIME,
    closesAt: "2031-03-03T10:05:00.000Z",
    closedAt: null,
    revealedAt: null,
    ...overrides,
  };
}

export function buildDistribution(overrides) {
  return {
    answeredCount: 4,
    correctCount: 3,
    isWithheld: false,
    counts: [1, 3],
    textAnswers: [],
    mean: null,
    ...overrides,
  };
}

export function buildResponse(choiceIndex) {
  return {
    runQuestionId: buildQuestion().id,
    answer: { choiceIndexes: [choiceIndex] },
    normalizedAnswer: String(choiceIndex),
    submittedAt: SERVER_TIME,
  };
}

/** The body of `getCurrentQuestion`. */
export function buildStudentState(overrides) {
  const question = buildQuestion();
  return {
    serverTime: SERVER_TIME,
    run: buildRun(),
    question,
    deadline: question.closesAt,
    timeMultiplier: 1,
    needsCheckIn: false,
    response: null,
    nextQuestionIndex: null,
    ...overrides,
  };
}

export function buildRunEvent(stateVersion, question) {
  return {
    runId: RUN_ID,
    classId: CLASS_ID,
    serverTime: SERVER_TIME,
    run: buildRun({ stateVersion }),
    question,
  };
}
