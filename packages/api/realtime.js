import debounce from "lodash/debounce";
import { io } from "socket.io-client";
import { refreshConnectivity, subscribeToNetworkChanges } from "./connectivity";

const RETRY_DELAY_MS = 2000;
const PING_TIMEOUT_MS = 2000;
// A live run sends a heartbeat every 2 s.
const HEARTBEAT_TIMEOUT_MS = 3000;

/** Returns a socket that reconnects by itself and restores its subscriptions on every connection. */
export function createRealtimeClient({ serverUrl, authToken, onInvalidToken }) {
  const socket = io(serverUrl, {
    transports: ["websocket"],
    auth: { authToken },
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: RETRY_DELAY_MS,
  });
  const subscriptions = new Set();
  let retryTimer;
  let isDisconnected = false;
  let unsubscribeFromNetwork;

  /** After a network handover a half-open socket reports `connected` for up to 45 s; closing it starts a reconnection. */
  function verifyConnection() {
    if (!socket.connected) return;
    const { engine } = socket.io;
    socket.timeout(PING_TIMEOUT_MS).emit("ping", (error) => {
      if (error) engine.close();
    });
  }

  const scheduleVerification = debounce(verifyConnection, HEARTBEAT_TIMEOUT_MS);
  socket.on("run:heartbeat", scheduleVerification);

  function scheduleRetry(callback) {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(callback, RETRY_DELAY_MS);
  }

  function sendSubscription(subscription) {
    if (!socket.connected) return;
    const { resourceType, resourceId, onAcknowledged } = subscription;
    socket.emit("subscribe", { resourceType, resourceId }, ({ code }) => {
      if (code === "service_unavailable") scheduleRetry(restoreSubscriptions);
      else if (subscriptions.has(subscription)) onAcknowledged();
    });
  }

  function restoreSubscriptions() {
    subscriptions.forEach(sendSubscription);
  }

  function removeSubscription(subscription) {
    subscriptions.delete(subscription);
    const { resourceType, resourceId } = subscription;
    const isShared = [...subscriptions].some(
      (otherSubscription) => otherSubscription.resourceId === resourceId,
    );
    if (!isShared && socket.connected) {
      socket.emit("unsubscribe", { resourceType, resourceId });
    }
  }

  socket.on("connect", () => {
    isDisconnected = false;
    refreshConnectivity();
    restoreSubscriptions();
  });

  // Socket.IO does not reconnect after the server closes or refuses the connection.
  socket.on("disconnect", (reason) => {
    isDisconnected = true;
    if (reason === "io server disconnect") {
      scheduleRetry(() => socket.connect());
    } else {
      refreshConnectivity();
    }
  });
  socket.on("connect_error", (error) => {
    isDisconnected = true;
    if (error.message === "invalid_token") onInvalidToken();
    else if (!socket.active) scheduleRetry(() => socket.connect());
  });

  return {
    socket,
    isDisconnected: () => isDisconnected,
    /** Returns the function that removes the subscription. */
    addSubscription(subscription) {
      subscriptions.add(subscription);
      sendSubscription(subscription);
      return () => removeSubscription(subscription);
    },
    connect() {
      unsubscribeFromNetwork = subscribeToNetworkChanges(verifyConnection);
      socket.connect();
    },
    disconnect() {
      unsubscribeFromNetwork?.();
      scheduleVerification.cancel();
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
}
