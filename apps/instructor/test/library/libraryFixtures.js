import { testAccount } from "../../../../dev/jest/screenTest";

export const CREATED_AT = "2027-01-04T09:00:00.000Z";

export function createId(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
}

export const questionContent = {
  id: createId(1),
  type: "single",
  prompt: "Which organelle makes ATP?",
  choices: ["Ribosome", "Mitochondrion", "Lysosome"],
  correct: [1],
  acceptedAnswers: null,
  tags: ["cells"],
};

export const bankQuestion = {
  ...questionContent,
  ownerId: testAccount.id,
  sourceQuestionId: null,
  sourcePostId: null,
  createdAt: CREATED_AT,
  useCount: 3,
  correctRate: 67.6,
};

export const activitySummary = {
  id: createId(2),
  ownerId: testAccount.id,
  classId: createId(3),
  className: "Biology 101",
  classArchived: false,
  kind: "quiz",
  title: "Cell structure check",
  questionIds: [questionContent.id],
  secondsPerQuestion: 30,
  checkedInOnly: false,
  visibility: "class",
  category: null,
  state: "draft",
  runCount: 0,
  postId: null,
  createdAt: CREATED_AT,
};
