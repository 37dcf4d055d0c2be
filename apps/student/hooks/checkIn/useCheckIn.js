import { useServices } from "@rostrum/account";
import { ApiError } from "@rostrum/api";
import { createCheckIn } from "@rostrum/api/resources/checkIns";
import { getInstallationId } from "../../utils/getInstallationId";
import { useInvalidateEnrollments } from "../classes/useEnrollments";

// Other QR codes can hold secrets, such as a Wi-Fi password, so their text is never sent.
const QR_PAYLOAD_PATTERN = /^[\da-f-]{36}\.\d+\.[\w-]+$/;
const EXISTING_RECORD_CODES = ["already_checked_in", "marked_by_instructor"];
const CONNECTION_ERROR_CODES = ["offline", "network_error"];

async function requestOutcome(body) {
  if ("qrPayload" in body && !QR_PAYLOAD_PATTERN.test(body.qrPayload)) {
    throw new ApiError({
      code: "invalid_qr",
      message: "qrPayload is malformed.",
    });
  }
  try {
    const { status, className, checkedInAt } = await createCheckIn(body);
    return {
      outcome: status === "pending" ? "pending" : "checked_in",
      status,
      className,
      checkedInAt,
    };
  } catch (error) {
    if (EXISTING_RECORD_CODES.includes(error.code)) {
      return { outcome: error.code, ...error.details };
    }
    if (CONNECTION_ERROR_CODES.includes(error.code)) {
      throw new ApiError({
        code: "check_in_unconfirmed",
        message: error.message,
      });
    }
    throw error;
  }
}

/**
 * Returns `submitCheckIn({ qrPayload } | { fallbackCode })`, which resolves with the params of `CheckInResult`
 * when a record or a pending check-in exists, and otherwise rejects with an `ApiError`.
 */
export function useCheckIn() {
  const { haptics, secureStorage } = useServices();
  const invalidateEnrollments = useInvalidateEnrollments();

  return async function submitCheckIn(code) {
    try {
      const result = await requestOutcome({
        ...code,
        installationId: await getInstallationId(secureStorage),
      });
      haptics.notifySuccess();
      invalidateEnrollments();
      return result;
    } catch (error) {
      haptics.notifyError();
      throw error;
    }
  };
}
