import { useSocketEvent } from "./useRealtime";

/** @import { SocketEvents } from "../types" */

/**
 * Calls `onEvent` when a run starts, changes, ends or is deleted.
 *
 * @param {(payload: SocketEvents["run:update"]) => void} onEvent
 */
export function useRunEvents(onEvent) {
  useSocketEvent("run:start", onEvent);
  useSocketEvent("run:update", onEvent);
  useSocketEvent("run:end", onEvent);
  useSocketEvent("run:delete", onEvent);
}

/**
 * Calls `onEvent` when a question opens, closes or is revealed.
 *
 * @param {(payload: SocketEvents["question:open"]) => void} onEvent
 */
export function useQuestionEvents(onEvent) {
  useSocketEvent("question:open", onEvent);
  useSocketEvent("question:close", onEvent);
  useSocketEvent("question:reveal", onEvent);
}
