import { io } from "../socket.io/socket.io.esm.min.js";
import { clearDisplayToken, fetchState, getDisplayToken } from "./api.js";

const MIN_REFETCH_INTERVAL_MS = 250;
// Polling renews the QR windows, detects a lost connection and covers a missed event.
const POLL_INTERVAL_MS = 3000;

const socket = io("/display", {
  transports: ["websocket"],
  autoConnect: false,
  // `watchState` reconnects after each successful request, with the current token.
  reconnection: false,
});

function connectSocket() {
  if (socket.connected) return;
  socket.auth = { displayToken: getDisplayToken() };
  // Disconnecting first abandons an attempt that is still in progress.
  socket.disconnect().connect();
}

function waitForDuration(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Fetches the state after every socket event and poll interval; `onState` receives `null` after a failed
 * request. An expired pairing code is replaced. Resolves when the token of a paired display is revoked.
 */
export async function watchState(onState) {
  let isPaired = false;
  let isRevoked = false;
  let requestRefetch;

  function handleResponse(state) {
    if (state) {
      isPaired = !state.pairingCode;
      connectSocket();
      onState(state);
    } else {
      isRevoked = isPaired;
      socket.disconnect();
      clearDisplayToken();
      requestRefetch();
    }
  }

  function handleFailure(error) {
    console.warn("Fetching the display state failed", error);
    onState(null);
  }

  for (const eventName of ["display:refresh", "connect", "disconnect"]) {
    socket.on(eventName, () => requestRefetch());
  }

  while (true) {
    // Created before the request, so an event that arrives during it causes another.
    const refetchRequest = new Promise((resolve) => {
      requestRefetch = resolve;
    });
    await fetchState().then(handleResponse, handleFailure);
    if (isRevoked) return;
    await waitForDuration(MIN_REFETCH_INTERVAL_MS);
    await Promise.race([refetchRequest, waitForDuration(POLL_INTERVAL_MS)]);
  }
}
