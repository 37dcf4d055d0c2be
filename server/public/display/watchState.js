import { io } from "/socket.io/socket.io.esm.min.js";
import { fetchState, getDisplayToken } from "./api.js";

const MIN_REFETCH_INTERVAL_MS = 250;
// Polling renews the QR windows, detects a lost connection and covers a missed event.
const POLL_INTERVAL_MS = 3000;

function waitFor(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Fetches the state after every socket event and poll interval. `onState` receives `null` after a failed request. */
export async function watchState(onState) {
  const socket = io("/display", {
    transports: ["websocket"],
    auth: {},
    autoConnect: false,
    reconnection: false,
  });

  function connectSocket() {
    const displayToken = getDisplayToken();
    if (socket.connected && socket.auth.displayToken === displayToken) return;
    socket.auth = { displayToken };
    socket.disconnect().connect();
  }

  let requestRefetch;
  for (const eventName of ["display:refresh", "connect", "disconnect"]) {
    socket.on(eventName, () => requestRefetch());
  }

  while (true) {
    // Created before the request, so an event that arrives during it causes another.
    const refetchRequest = new Promise((resolve) => {
      requestRefetch = resolve;
    });
    const state = await fetchState().catch((error) => {
      console.warn("Fetching the display state failed", error);
      return null;
    });
    onState(state);
    if (state) connectSocket();
    await waitFor(MIN_REFETCH_INTERVAL_MS);
    await Promise.race([refetchRequest, waitFor(POLL_INTERVAL_MS)]);
  }
}
