import { ApiError } from "../../lib/errors.js";
import { getRoom, getTokenRoom } from "../../realtime/rooms.js";
import { authenticateDisplay } from "./state.js";

/** Authenticates sockets by `auth.displayToken`. A display sends nothing, and receives only `display:refresh`. */
export function acceptDisplayConnections(context) {
  const { displayNamespace } = context.realtime;

  displayNamespace.use(async (socket, next) => {
    try {
      const { tokenHash, classId } = await authenticateDisplay(
        context,
        socket.handshake.auth.displayToken,
      );
      socket.data = { tokenHash, classId };
      next();
    } catch (error) {
      next(
        new Error(
          error instanceof ApiError ? error.code : "service_unavailable",
        ),
      );
    }
  });

  displayNamespace.on("connection", (socket) => {
    const { tokenHash, classId } = socket.data;
    socket.join(getTokenRoom(tokenHash));
    if (classId) socket.join(getRoom("class", classId, "displays"));
  });
}

/** Moves the sockets of a newly paired `display` into its class's room and tells them to refetch. */
export function subscribeDisplay({ realtime }, display) {
  const sockets = realtime.displayNamespace.in(getTokenRoom(display.tokenHash));
  sockets.socketsJoin(getRoom("class", display.classId, "displays"));
  sockets.emit("display:refresh", {});
}

export function disconnectDisplay({ realtime }, display) {
  realtime.displayNamespace
    .in(getTokenRoom(display.tokenHash))
    .disconnectSockets(true);
}
