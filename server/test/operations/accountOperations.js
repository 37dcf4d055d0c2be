import { randomUUID } from "node:crypto";
import { TEST_PASSWORD } from "../support/factories.js";
import { ACCOUNTS, ALL_ROLES } from "./roles.js";

const getOwnerEmail = ({ actors }) => ({ email: actors.owner.email });

const resetCodeOperation = {
  roles: ALL_ROLES,
  requiresStandIn: true,
  prerequisite: "requestResetCode",
  getBody: async (scenario) => ({
    ...getOwnerEmail(scenario),
    code: await scenario.readResetCode(),
    newPassword: TEST_PASSWORD,
  }),
};

export const accountOperations = {
  getHealth: { roles: ALL_ROLES },
  getReadiness: { roles: ALL_ROLES },
  signUp: {
    roles: ALL_ROLES,
    getBody: () => ({
      email: `${randomUUID()}@example.edu`,
      password: TEST_PASSWORD,
      displayName: "Mei Tanaka",
    }),
  },
  signIn: {
    roles: ALL_ROLES,
    getBody: (scenario) => ({
      ...getOwnerEmail(scenario),
      password: TEST_PASSWORD,
    }),
  },
  signOut: { roles: ACCOUNTS },
  changePassword: {
    roles: ACCOUNTS,
    getBody: () => ({
      currentPassword: TEST_PASSWORD,
      newPassword: TEST_PASSWORD,
    }),
  },
  requestResetCode: {
    roles: ALL_ROLES,
    requiresStandIn: true,
    getBody: getOwnerEmail,
  },
  verifyResetCode: resetCodeOperation,
  resetPassword: resetCodeOperation,
  getAccount: { roles: ACCOUNTS },
  updateAccount: {
    roles: ACCOUNTS,
    getBody: () => ({ displayName: "Mei Tanaka" }),
  },
  getDeletionSummary: { roles: ACCOUNTS },
  deleteAccount: {
    roles: ACCOUNTS,
    deletesClass: true,
    getBody: () => ({ password: TEST_PASSWORD }),
  },
  listPlans: { roles: ACCOUNTS },
  getSubscription: { roles: ACCOUNTS },
  submitReceipt: {
    roles: ACCOUNTS,
    requiresStandIn: true,
    getBody: () => ({ receipt: randomUUID() }),
  },
};
