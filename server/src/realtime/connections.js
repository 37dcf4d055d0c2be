import { ApiError, createNotFoundError } from "../lib/errors.js";
import { isUuid } from "../lib/formats.js";
import { getAccountRoom, getRoom, getTokenRoom } from "./rooms.js";

// An app sends one message per class when it connects.
const MAX_PENDING_MESSAGES = 2000;

/**
 * Authenticates sockets by `auth.authToken` and serves their `subscribe` and `unsubscribe` messages.
 * Both carry `{ resourceType, resourceId }` and are acknowledged with `{ ok, code? }`.
 */
export function acceptConnections(io, { context, authorizersByResourceType }) {
  function getErrorCode(error) {
    if (error instanceof ApiError) return error.code;
    context.log.error({ err: error }, "Socket request failed");
    return "service_unavailable";
  }

  function parseSubscription(message) {
    const { resourceType, resourceId } = message ?? {};
    const isValid =
      authorizersByResourceType.has(resourceType) &&
      typeof resourceId === "string" &&
      isUuid(resourceId);
    if (!isValid) throw createNotFoundError();
    return { resourceType, resourceId };
  }

  async function joinRoom(socket, { resourceType, resourceId }) {
    const authorize = authorizersByResourceType.get(resourceType);
    const { role } = await authorize({
      accountId: socket.data.accountId,
      resourceId,
    });
    socket.join(
      getRoom(
        resourceType,
        resourceId,
        role === "student" ? "students" : "staff",
      ),
    );
  }

  function leaveRoom(socket, { resourceType, resourceId }) {
    socket.leave(getRoom(resourceType, resourceId, "staff"));
    socket.leave(getRoom(resourceType, resourceId, "students"));
  }

  io.use(async (socket, next) => {
    try {
      socket.data = await context.authenticateToken(
        socket.handshake.auth.authToken,
      );
      next();
    } catch (error) {
      next(new Error(getErrorCode(error)));
    }
  });

  io.on("connection", (socket) => {
    socket.join([
      getAccountRoom(socket.data.accountId),
      getTokenRoom(socket.data.tokenHash),
    ]);

    // Messages run in order, so `unsubscribe` cannot run before an earlier `subscribe`.
    let previousResult = Promise.resolve();
    let pendingCount = 0;
    const createListener =
      (applySubscription) => async (message, acknowledge) => {
        if (pendingCount >= MAX_PENDING_MESSAGES) {
          socket.disconnect(true);
          return;
        }
        pendingCount += 1;
        previousResult = previousResult
          .then(() => applySubscription(socket, parseSubscription(message)))
          .then(
            () => ({ ok: true }),
            (error) => ({ ok: false, code: getErrorCode(error) }),
          );
        const result = await previousResult;
        pendingCount -= 1;
        if (typeof acknowledge === "function") acknowledge(result);
      };

    // The apps send this to detect a half-open connection.
    socket.on("ping", (acknowledge) => {
      if (typeof acknowledge === "function") acknowledge();
    });
    socket.on("subscribe", createListener(joinRoom));
    socket.on("unsubscribe", createListener(leaveRoom));
  });
}
