import { ACCOUNTS, ALL_ROLES, OWNER, STAFF } from "./roles.js";

export const analyticsOperations = {
  getClassAnalytics: { roles: STAFF },
  getClassInsights: { roles: STAFF },
  getStudentAnalytics: { roles: STAFF },
  getSessionSummary: { roles: STAFF },
  getGradebookSummary: { roles: STAFF },
  exportGradebook: { roles: STAFF },
  createReport: {
    roles: STAFF,
    getBody: ({ params }) => ({ classId: params.classId }),
  },
  listReports: { roles: ACCOUNTS },
  getReport: { roles: OWNER },
  deleteReport: { roles: OWNER },
  downloadReport: {
    roles: ALL_ROLES,
    getQuery: ({ reportUrl }) => Object.fromEntries(reportUrl.searchParams),
  },
};
