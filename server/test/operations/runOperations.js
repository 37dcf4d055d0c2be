import { ACCOUNTS, OWNER, STAFF, STUDENT } from "./roles.js";

const getOpenQuestionParams = () => ({ questionIndex: 1 });
const getSelfPacedParams = ({ selfPacedRun }) => ({ runId: selfPacedRun.id });

export const runOperations = {
  createRun: { roles: STAFF, prerequisite: "endRun" },
  createQuickPoll: {
    roles: STAFF,
    prerequisite: "endRun",
    getBody: () => ({ type: "rating" }),
  },
  listRuns: { roles: STAFF },
  getRun: { roles: STAFF },
  updateRun: {
    roles: STAFF,
    getParams: getSelfPacedParams,
    getBody: ({ selfPacedRun }) => ({
      closesAt: selfPacedRun.closesAt.toISOString(),
    }),
  },
  deleteRun: { roles: OWNER, prerequisite: "endRun" },
  endRun: { roles: STAFF },
  revealRun: { roles: STAFF, prerequisite: "endRun" },
  openRunQuestion: { roles: STAFF, getParams: () => ({ questionIndex: 2 }) },
  closeRunQuestion: { roles: STAFF, getParams: getOpenQuestionParams },
  revealRunQuestion: { roles: STAFF },
  createRound: { roles: STAFF },

  getRunResults: { roles: STAFF },
  listQuestionRounds: { roles: STAFF },
  correctRunQuestion: { roles: STAFF, getBody: () => ({ correct: [1] }) },
  gradeTextAnswer: {
    roles: STAFF,
    getParams: () => ({ questionIndex: 3 }),
    getBody: () => ({ text: "mitochondria", isAccepted: true }),
  },
  listStudentResponses: { roles: STAFF },
  setRunExcusal: { roles: STAFF, getBody: () => ({ excused: true }) },

  listOpenRuns: { roles: ACCOUNTS },
  listOwnRuns: { roles: STUDENT },
  getActivityLink: { roles: STUDENT },
  getCurrentQuestion: { roles: STUDENT },
  startRunQuestion: { roles: STUDENT, getParams: getSelfPacedParams },
  createResponse: {
    roles: STUDENT,
    getBody: ({ liveRun }) => ({
      runQuestionId: liveRun.questions[1].id,
      answer: { choiceIndexes: [0] },
    }),
  },
  getRunReview: { roles: STUDENT, prerequisite: "revealRun" },
};
