export const LOGIN_PASSWORD = "rostrum-dev";

export const LOGINS = {
  paidInstructor: {
    email: "a.okafor@example.edu",
    displayName: "Ada Okafor",
    description: "instructor, Professor plan, a term of history",
  },
  freeInstructor: {
    email: "n.lindqvist@example.edu",
    displayName: "Nils Lindqvist",
    description: "instructor, free plan, no classes",
  },
  enrolledStudent: {
    email: "a.diallo@example.edu",
    displayName: "Amara Diallo",
    description: "student in Ada Okafor's classes",
  },
  newStudent: {
    email: "t.novak@example.edu",
    displayName: "Tomas Novak",
    description: "student, no classes",
  },
};
