import { once } from "node:events";
import { createServer } from "node:http";
import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { Server } from "socket.io";
import { createRealtimeClient, monitorConnectivity, setServerUrl } from "..";

let io;
let serverUrl;

// This server answers every HTTP request and never acknowledges a socket message.
beforeEach(async () => {
  const httpServer = createServer((request, response) =>
    response.writeHead(200, { connection: "close" }).end(),
  );
  io = new Server(httpServer, { serveClient: false });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  serverUrl = `http://127.0.0.1:${httpServer.address().port}`;
  setServerUrl(serverUrl);
});

afterEach(() => io.close());

function emitNetworkState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return listener(state);
}

test("a network without internet access is online when it reaches the server", async () => {
  monitorConnectivity(serverUrl);
  onlineManager.setOnline(false);

  await emitNetworkState({ isConnected: true, isInternetReachable: false });

  expect(onlineManager.isOnline()).toBe(true);
});

test("a network that does not reach the server is offline", async () => {
  monitorConnectivity(serverUrl);
  onlineManager.setOnline(true);
  await io.close();

  await emitNetworkState({ isConnected: true, isInternetReachable: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test("a socket that gets no reply after a network change connects again", async () => {
  const client = createRealtimeClient({ serverUrl, authToken: "token" });
  client.connect();
  await once(client.socket, "connect");
  const firstSocketId = client.socket.id;

  emitNetworkState({ isConnected: true });

  await once(client.socket, "connect");
  const secondSocketId = client.socket.id;
  client.disconnect();
  expect(secondSocketId).not.toBe(firstSocketId);
});
