import { addMilliseconds, MS_PER_DAY } from "../../server/src/lib/time.js";
import { PLAN_IDS } from "../../server/src/modules/plans/plans.js";

const BILLING_PERIOD_MS = 30 * MS_PER_DAY;
const RECEIPT_PATTERN =
  /^test-receipt:(?<plan>\w+):(?<subscriptionId>[\w-]{1,64})$/;

/** Accepts the receipts of the fake billing service, as if each subscription had just renewed. */
export function createFakeReceiptVerifier(clock) {
  return {
    async verifyReceipt(receipt) {
      const fields = receipt.match(RECEIPT_PATTERN)?.groups;
      if (!PLAN_IDS.includes(fields?.plan)) return null;
      return {
        ...fields,
        expiresAt: addMilliseconds(clock.now(), BILLING_PERIOD_MS),
      };
    },
  };
}
