import { ACCOUNTS, NON_OWNERS, OWNER, STAFF } from "./roles.js";
import { QUESTION } from "./scenario.js";

const getImportBody = () => ({
  rows: [
    { ...QUESTION, prompt: "Which organelle has its own DNA?", lineNumber: 1 },
  ],
});
const getClassBody = ({ params }) => ({ classId: params.classId });
const getActivityBody = ({ params }) => ({
  kind: "quiz",
  title: "Organelles",
  classId: params.classId,
  questionIds: [params.questionId],
});
const getReportBody = () => ({ reason: "spam" });

export const libraryOperations = {
  listQuestions: { roles: ACCOUNTS },
  listQuestionTags: { roles: ACCOUNTS },
  createQuestion: { roles: ACCOUNTS, getBody: () => QUESTION },
  getQuestion: { roles: OWNER },
  updateQuestion: { roles: OWNER, getBody: () => QUESTION },
  deleteQuestion: { roles: OWNER },
  duplicateQuestion: { roles: OWNER },
  previewQuestionImport: { roles: ACCOUNTS, getBody: getImportBody },
  commitQuestionImport: { roles: ACCOUNTS, getBody: getImportBody },

  listActivities: { roles: ACCOUNTS },
  listClassActivities: { roles: STAFF },
  createActivity: { roles: OWNER, getBody: getActivityBody },
  getActivity: { roles: STAFF },
  updateActivity: { roles: OWNER, getBody: getActivityBody },
  deleteActivity: { roles: OWNER },
  publishActivity: { roles: OWNER },
  duplicateActivity: { roles: OWNER, getBody: getClassBody },

  listPosts: { roles: ACCOUNTS },
  createPost: {
    roles: OWNER,
    getBody: ({ params }) => ({
      activityId: params.activityId,
      category: "biology",
    }),
  },
  getPost: { roles: ACCOUNTS },
  deletePost: { roles: OWNER },
  likePost: { roles: ACCOUNTS },
  unlikePost: { roles: ACCOUNTS },
  importPost: { roles: ACCOUNTS },
  createActivityFromPost: { roles: OWNER, getBody: getClassBody },
  listComments: { roles: ACCOUNTS },
  createComment: {
    roles: ACCOUNTS,
    getBody: () => ({ body: "Useful, thanks." }),
  },
  deleteComment: { roles: OWNER },
  reportPost: { roles: ACCOUNTS, getBody: getReportBody },
  reportComment: { roles: ACCOUNTS, getBody: getReportBody },
  getProfile: { roles: ACCOUNTS },
  listFollowers: { roles: ACCOUNTS },
  listFollowing: { roles: ACCOUNTS },
  followProfile: { roles: NON_OWNERS },
  unfollowProfile: { roles: ACCOUNTS },
  listBlockedProfiles: { roles: ACCOUNTS },
  blockProfile: { roles: NON_OWNERS },
  unblockProfile: { roles: ACCOUNTS },
};
