import assert from "node:assert/strict";
import { connectSocket, subscribeSocket } from "./sockets.js";

export async function connectToRoom(t, app, actor, resourceType, resourceId) {
  const socket = await connectSocket(t, app, actor);
  assert.deepEqual(await subscribeSocket(socket, resourceType, resourceId), {
    ok: true,
  });
  return socket;
}

/** Returns an array that collects `{ eventName, payload }` for every later event of `socket`. */
export function recordEvents(socket) {
  const events = [];
  socket.onAny((eventName, payload) => events.push({ eventName, payload }));
  return events;
}
