import { clearDisplayToken } from "./api.js";
import { renderCheckIn } from "./checkInView.js";
import { getElement } from "./dom.js";
import {
  renderDisconnected,
  renderPairing,
  renderRunStart,
  renderUnpaired,
} from "./messageView.js";
import { fitQuestion, renderQuestion } from "./questionView.js";
import { watchState } from "./watchState.js";

const RENDER_INTERVAL_MS = 250;

// `undefined` until the first response, and `null` while the server is unreachable.
let state;
let clockOffsetMs = 0;

function renderPage() {
  if (state === undefined) return;
  if (state === null) return renderDisconnected();
  if (state.pairingCode) return renderPairing(state.pairingCode);

  const { session, run } = state;
  const nowMs = Date.now() + clockOffsetMs;
  const codeWindow = session?.windows.find(
    ({ endsAt }) => nowMs < Date.parse(endsAt),
  );
  if (session && !codeWindow) return renderDisconnected();
  if (run?.question) return renderQuestion({ run, codeWindow, nowMs });
  if (session) return renderCheckIn({ ...state, codeWindow, nowMs });
  if (run) return renderRunStart(state);
}

function handleState(nextState) {
  state = nextState;
  if (state) clockOffsetMs = Date.parse(state.serverTime) - Date.now();
  renderPage();
}

/** Browsers release the lock when the page is hidden, and offer it only over HTTPS. */
function requestWakeLock() {
  if (document.hidden) return;
  navigator.wakeLock
    ?.request("screen")
    .catch((error) => console.warn("The wake lock was refused", error));
}

function restartPairing() {
  clearDisplayToken();
  location.reload();
}

getElement("restart-pairing").addEventListener("click", restartPairing);
getElement("full-screen").addEventListener("click", () =>
  document.documentElement.requestFullscreen(),
);
document.addEventListener("visibilitychange", requestWakeLock);
document.fonts.addEventListener("loadingdone", fitQuestion);
window.addEventListener("resize", fitQuestion);

requestWakeLock();
const renderTimer = setInterval(renderPage, RENDER_INTERVAL_MS);
await watchState(handleState);
clearInterval(renderTimer);
// A new code needs a click: otherwise anyone in the room could pair an unattended projector.
renderUnpaired();
