import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from "react";

/** @import { SocketEvents } from "../types" */

export const RealtimeContext = createContext(null);

/**
 * Joins the room of each of `resourceIds` while mounted. `onAcknowledged(resourceId)` runs after every
 * subscription attempt, reconnections included: refetch there, since earlier events were missed.
 *
 * @param {"class" | "session" | "run"} resourceType
 * @param {string[]} resourceIds
 */
export function useSubscriptions(resourceType, resourceIds, onAcknowledged) {
  const { addSubscription } = useContext(RealtimeContext);
  const handleAcknowledged = useEffectEvent(onAcknowledged);
  const serializedIds = JSON.stringify([...resourceIds].sort());

  useEffect(() => {
    const removers = JSON.parse(serializedIds).map((resourceId) =>
      addSubscription({
        resourceType,
        resourceId,
        onAcknowledged: () => handleAcknowledged(resourceId),
      }),
    );
    return () => removers.forEach((removeSubscription) => removeSubscription());
  }, [addSubscription, resourceType, serializedIds]);
}

/**
 * Calls `onEvent` for the event from any room that the socket has joined; compare the payload's IDs.
 *
 * @template {keyof SocketEvents} EventName
 * @param {EventName} eventName
 * @param {(payload: SocketEvents[EventName]) => void} onEvent
 */
export function useSocketEvent(eventName, onEvent) {
  const { socket } = useContext(RealtimeContext);
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const listener = (payload) => handleEvent(payload);
    socket.on(eventName, listener);
    return () => {
      socket.off(eventName, listener);
    };
  }, [socket, eventName]);
}

/** True after the socket lost its connection or failed to connect; false during the first attempt. */
export function useIsSocketDisconnected() {
  const { socket, isDisconnected } = useContext(RealtimeContext);

  const subscribe = useCallback(
    (onChange) => {
      const eventNames = ["connect", "disconnect", "connect_error"];
      eventNames.forEach((eventName) => socket.on(eventName, onChange));
      return () =>
        eventNames.forEach((eventName) => socket.off(eventName, onChange));
    },
    [socket],
  );

  return useSyncExternalStore(subscribe, isDisconnected);
}
