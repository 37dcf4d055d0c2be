import fastifyPlugin from "fastify-plugin";
import { Server } from "socket.io";
import { connectAdapter } from "../realtime/adapter.js";
import { acceptConnections } from "../realtime/connections.js";
import {
  DISPLAY_NAMESPACE,
  getAccountRoom,
  getRoom,
  getTokenRoom,
} from "../realtime/rooms.js";

export default fastifyPlugin(
  async (app) => {
    const { context } = app;
    const io = new Server(app.server, {
      transports: ["websocket"],
      maxHttpBufferSize: 4096,
    });
    const displayNamespace = io.of(DISPLAY_NAMESPACE);
    const authorizersByResourceType = new Map();
    const eventSchemas = {};

    acceptConnections(io, { context, authorizersByResourceType });

    // Socket.IO treats an empty room list as "every socket", hence the length checks.
    function disconnectRooms(rooms) {
      if (rooms.length > 0) io.in(rooms).disconnectSockets(true);
    }

    function broadcastEvent(broadcaster, { rooms, eventName, payload }) {
      if (!eventSchemas[eventName]) {
        throw new Error(
          `Event "${eventName}" has no schema; call defineEvent.`,
        );
      }
      if (rooms.length > 0) broadcaster.to(rooms).emit(eventName, payload);
    }

    context.realtime = {
      displayNamespace,
      eventSchemas,

      /** Adds the payload schema of `eventName` to the OpenAPI document. */
      defineEvent(eventName, payloadSchema) {
        eventSchemas[eventName] = payloadSchema;
      },

      /** `authorize({ accountId, resourceId })` resolves with `{ role }` or throws an `ApiError`. */
      defineSubscription(resourceType, authorize) {
        authorizersByResourceType.set(resourceType, authorize);
      },

      /** Call after the commit. `rooms` is one room name or an array. `payload` is sent unfiltered. */
      emitEvent: (rooms, eventName, payload) =>
        broadcastEvent(io, { rooms, eventName, payload }),

      /** Like `emitEvent`, for this process's sockets only. */
      emitLocalEvent: (rooms, eventName, payload) =>
        broadcastEvent(io.local, { rooms, eventName, payload }),

      /** Tells the projector displays of `classId` to refetch their state. */
      notifyDisplays(classId) {
        displayNamespace
          .to(getRoom("class", classId, "displays"))
          .emit("display:refresh", {});
      },

      /** Removes the accounts' sockets from all rooms; the apps reconnect and are authorized again. */
      disconnectAccounts: (accountIds) =>
        disconnectRooms(accountIds.map(getAccountRoom)),
      disconnectTokens: (tokenHashes) =>
        disconnectRooms(tokenHashes.map(getTokenRoom)),
    };

    // Connecting on listen lets scripts build the app without a database.
    let adapterConnection;
    app.server.once("listening", () => {
      adapterConnection = connectAdapter({
        databaseUrl: context.config.DATABASE_URL,
        log: app.log,
      });
      io.adapter(adapterConnection.adapter);
    });

    // Open websockets would block the HTTP server's shutdown. The adapter closes later, after the requests drain.
    app.addHook("preClose", async () => {
      io.engine.close();
    });
    app.addHook("onClose", async () => {
      await io.close();
      await adapterConnection?.close();
    });
  },
  { name: "realtime", dependencies: ["authentication"] },
);
