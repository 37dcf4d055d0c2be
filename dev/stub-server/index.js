import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { URL } from "node:url";
import { Server } from "socket.io";
import {
  assertOperationExists,
  assertValidEvent,
  assertValidRequest,
  assertValidResponse,
  findOperation,
} from "./contract";

/**
 * Starts an HTTP and Socket.IO server whose routes come from openapi.json and whose responses a test scripts.
 * Contract violations are collected in `violations`; an unscripted operation returns 404.
 */
export async function startStubServer() {
  const respondersByOperationId = new Map();
  const requests = [];
  const violations = [];

  async function getResponse(incomingMessage) {
    const url = new URL(incomingMessage.url, "http://localhost");
    const operation = findOperation(incomingMessage.method, url.pathname);
    const bodyText = await text(incomingMessage);
    const request = {
      operationId: operation.operationId,
      params: { ...url.pathname.match(operation.pathPattern).groups },
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    assertValidRequest(operation, request);
    requests.push(request);

    const respond = respondersByOperationId.get(operation.operationId);
    if (!respond) return createErrorResponse(404, "not_found");
    const response = {
      statusCode: Number(Object.keys(operation.responses)[0]),
      ...(await respond(request)),
    };
    if (!response.isDropped) assertValidResponse(operation, response);
    return response;
  }

  const httpServer = createServer(async (incomingMessage, serverResponse) => {
    const { statusCode, body, isDropped } = await getResponse(
      incomingMessage,
    ).catch((error) => {
      if (!incomingMessage.readableAborted) violations.push(error.message);
      return createErrorResponse(500, "internal_error");
    });
    if (isDropped) {
      serverResponse.destroy();
    } else {
      serverResponse
        .writeHead(statusCode, { "content-type": "application/json" })
        .end(JSON.stringify(body));
    }
  });

  const io = new Server(httpServer, {
    transports: ["websocket"],
    serveClient: false,
  });
  io.on("connection", (socket) => {
    socket.on("subscribe", ({ resourceId }, acknowledge) => {
      socket.join(resourceId);
      acknowledge({ ok: true });
    });
    socket.on("ping", (acknowledge) => acknowledge());
    socket.on("unsubscribe", ({ resourceId }) => socket.leave(resourceId));
  });

  await once(httpServer.listen(0, "127.0.0.1"), "listening");

  function setResponder(operationId, respond) {
    assertOperationExists(operationId);
    respondersByOperationId.set(operationId, respond);
  }

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    violations,
    /** `body` is the response body, or a function of `{ params, query, body }` that resolves with it. */
    setResponse: (operationId, body) =>
      setResponder(operationId, async (request) => ({
        body: typeof body === "function" ? await body(request) : body,
      })),
    setError: (operationId, statusCode, code, details) =>
      setResponder(operationId, () =>
        createErrorResponse(statusCode, code, details),
      ),
    setNetworkError: (operationId) =>
      setResponder(operationId, () => ({ isDropped: true })),
    getRequests: (operationId) =>
      requests.filter((request) => request.operationId === operationId),
    hasSubscriber: (resourceId) => io.sockets.adapter.rooms.has(resourceId),
    emitEvent(resourceId, eventName, payload) {
      assertValidEvent(eventName, payload);
      io.to(resourceId).emit(eventName, payload);
    },
    async close() {
      const closing = io.close();
      httpServer.closeAllConnections();
      await closing;
    },
  };
}

function createErrorResponse(statusCode, code, details) {
  return { statusCode, body: { code, message: code, details } };
}
