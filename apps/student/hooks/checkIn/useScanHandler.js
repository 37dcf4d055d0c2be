import { useRef, useState } from "react";
import { useCheckIn } from "./useCheckIn";

const RETRY_DELAY_MS = 3000;
// Sending the same payload again cannot change these errors.
const FINAL_ERROR_CODES = [
  "invalid_qr",
  "qr_expired",
  "not_in_class",
  "session_ended",
];

/** Sends one request at a time for the camera's repeated callbacks, and none after `onResult(result)`. */
export function useScanHandler(onResult) {
  const submitCheckIn = useCheckIn();
  const [{ isSubmitting, error }, setState] = useState({
    isSubmitting: false,
    error: null,
  });
  // Refs, because several callbacks can arrive before the next render.
  const isLockedRef = useRef(false);
  const retryTimesRef = useRef(new Map());

  async function handleScan(qrPayload) {
    const retryTimeMs = retryTimesRef.current.get(qrPayload) ?? 0;
    if (isLockedRef.current || Date.now() < retryTimeMs) return;

    isLockedRef.current = true;
    setState({ isSubmitting: true, error: null });
    try {
      onResult(await submitCheckIn({ qrPayload }));
    } catch (checkInError) {
      const isFinal = FINAL_ERROR_CODES.includes(checkInError.code);
      retryTimesRef.current.set(
        qrPayload,
        isFinal ? Infinity : Date.now() + RETRY_DELAY_MS,
      );
      isLockedRef.current = false;
      setState({ isSubmitting: false, error: checkInError });
    }
  }

  return { handleScan, isSubmitting, error };
}
