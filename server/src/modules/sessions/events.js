import { getRoom } from "../../realtime/rooms.js";

/** Returns the session's and the class's room for `audience`. */
export function getSessionRooms({ sessionId, classId }, audience) {
  return [
    getRoom("session", sessionId, audience),
    getRoom("class", classId, audience),
  ];
}

/** @param {"session:start" | "session:update" | "session:end"} eventName */
export function emitSessionEvent({ realtime }, eventName, session) {
  const payload = { sessionId: session.id, classId: session.classId };
  realtime.emitEvent(
    [
      ...getSessionRooms(payload, "staff"),
      ...getSessionRooms(payload, "students"),
    ],
    eventName,
    payload,
  );
  realtime.notifyDisplays(session.classId);
}
