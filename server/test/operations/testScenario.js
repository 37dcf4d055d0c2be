import { addMilliseconds, MS_PER_DAY } from "../../src/lib/time.js";
import {
  createPopulatedClass,
  insertPastSession,
} from "../support/bulkFactories.js";
import { requestJson, sendRequest } from "../support/requests.js";
import { waitUntil } from "../support/waitUntil.js";
import { formatRoute, prepareRequest } from "./index.js";
import { createScenario } from "./scenario.js";

const messagesByRecipient = new Map();

/** Arguments of `buildApp` for the operations with `requiresStandIn`. */
export const standIns = {
  mailer: {
    sendMail: async (message) => messagesByRecipient.set(message.to, message),
  },
  receiptVerifier: {
    verifyReceipt: async (receipt) => ({
      subscriptionId: receipt.slice(0, 36),
      plan: "professor",
      expiresAt: addMilliseconds(new Date(), 3650 * MS_PER_DAY),
    }),
  },
};

/** Creates a class with students and past sessions, and the scenario's resources. */
export async function createTestScenario(
  app,
  { studentCount = 1, sessionCount = 0 } = {},
) {
  const { owner, classRecord } = await createPopulatedClass(app, studentCount);
  for (let daysAgo = 1; daysAgo <= sessionCount; daysAgo++) {
    await insertPastSession(app, classRecord, { daysAgo, questionCount: 2 });
  }

  async function readResetCode() {
    const { text } = await waitUntil(() =>
      messagesByRecipient.get(owner.email),
    );
    return text.match(/\b\d{6}\b/)[0];
  }

  return {
    ...(await createScenario(app, { owner, classRecord })),
    rosterRowCount: 2 * studentCount,
    readResetCode,
  };
}

export function prepareTestRequest(app, operation, scenario) {
  return prepareRequest(operation, scenario, (actor, route, body) =>
    requestJson(app, actor, route, body),
  );
}

export function sendOperation(app, actor, operation, request) {
  return sendRequest(app, actor, formatRoute(operation, request), request.body);
}
