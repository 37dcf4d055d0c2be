import { setTexts, showView } from "./dom.js";

function renderMessage({ title, text, code = "", note }) {
  setTexts({
    "message-title": title,
    "message-text": text,
    "message-code": code,
    "message-note": note,
  });
  showView("message-view");
}

export function renderPairing(pairingCode) {
  renderMessage({
    title: "Pair this display",
    text: "In the Rostrum app, start a session or live activity, tap the screen icon at the top, and enter this code.",
    code: pairingCode,
    note: "The code changes every few minutes. You never type a password here.",
  });
}

export function renderUnpaired() {
  renderMessage({
    title: "That's all for now",
    text: "The session or activity has ended, or this display was unpaired.",
    note: "To use it again, choose “New pairing code” at the top.",
  });
}

export function renderDisconnected() {
  renderMessage({
    title: "Disconnected",
    text: "This display can't reach Rostrum. It will carry on by itself when the connection is back.",
    note: "Until then, check in with the code on your instructor's phone.",
  });
}

export function renderRunStart({ classRecord, run }) {
  renderMessage({
    title: "Get ready",
    text: run.title,
    note: `Open Rostrum Student to answer. New to this class? Class code ${classRecord.joinCode}`,
  });
}
