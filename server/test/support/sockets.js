import { once } from "node:events";
import { io } from "socket.io-client";

const EVENT_TIMEOUT_MS = 10_000;

/** Connects as `actor` and disconnects after test `t`. Rejects when the server refuses the token. */
export function connectSocket(t, app, actor) {
  const socket = io(app.listeningOrigin, {
    transports: ["websocket"],
    auth: { authToken: actor?.authToken },
    forceNew: true,
    reconnection: false,
  });
  t.after(() => socket.disconnect());
  return new Promise((resolve, reject) => {
    socket.once("connect", () => resolve(socket));
    socket.once("connect_error", reject);
  });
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
