import { once } from "node:events";
import { io } from "socket.io-client";

const EVENT_TIMEOUT_MS = 10_000;

/** Resolves with a connected socket, or rejects when the server refuses `auth`. */
export function openSocket(url, auth) {
  const socket = io(url, {
    transports: ["websocket"],
    auth,
    forceNew: true,
    reconnection: false,
  });
  return new Promise((resolve, reject) => {
    socket.once("connect", () => resolve(socket));
    socket.once("connect_error", reject);
  });
}

/** Connects as `actor` and disconnects after test `t`. */
export async function connectSocket(t, app, actor) {
  const socket = await openSocket(app.listeningOrigin, {
    authToken: actor?.authToken,
  });
  t.after(() => socket.disconnect());
  return socket;
}

/** Resolves with the acknowledgement `{ ok, code? }`. */
export function subscribeSocket(socket, resourceType, resourceId) {
  return socket
    .timeout(EVENT_TIMEOUT_MS)
    .emitWithAck("subscribe", { resourceType, resourceId });
}

/** Resolves with the payload of the next `eventName`. Call it before the request that emits the event. */
export async function waitForEvent(socket, eventName) {
  const [payload] = await once(socket, eventName, {
    signal: AbortSignal.timeout(EVENT_TIMEOUT_MS),
  });
  return payload;
}
