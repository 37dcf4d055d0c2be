import { useRef, useState } from "react";
import { useCheckIn } from "./useCheckIn";

const RETRY_DELAY_MS = 3000;
// Sending the same payload again cannot change these answers.
const FINAL_ERROR_CODES = [
  "invalid_qr",
  "qr_expired",
  "not_in_class",
  "session_ended",
];

/** Turns the camera's repeated callbacks into one request at a time, and none after `onResult(result)`. */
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
    } catch (refusal) {
      const isFinal = FINAL_ERROR_CODES.includes(refusal.code);
      retryTimesRef.current.set(
        qrPayload,
        isFinal ? Infinity : Date.now() + RETRY_DELAY_MS,
      );
      isLockedRef.current = false;
      setState({ isSubmitting: false, error: refusal });
    }
  }

  return { handleScan, isSubmitting, error };
}
