import QRCode from "qrcode";
import { ApiError } from "../../lib/errors.js";
import { hashToken } from "../../lib/secrets.js";
import { getRunDisplayState } from "../runs/displayState.js";
import { findLiveRun } from "../runs/repository.js";
import { getSessionDisplayState } from "../sessions/liveState.js";
import { findValidDisplay } from "./repository.js";

// The page refetches every few seconds, so it needs only the current window and the next.
const WINDOW_COUNT = 2;

/** Resolves with the display of `displayToken`, or throws 401. */
export async function authenticateDisplay({ database, clock }, displayToken) {
  const display =
    typeof displayToken === "string" &&
    (await findValidDisplay(database, {
      tokenHash: hashToken(displayToken),
      now: clock.now(),
    }));
  if (!display) {
    throw new ApiError(
      401,
      "invalid_token",
      "The display token is missing, revoked or expired.",
    );
  }
  return display;
}

async function renderWindow({ qrPayload, ...codeWindow }) {
  const qrSvg = await QRCode.toString(qrPayload, {
    type: "svg",
    errorCorrectionLevel: "M",
    margin: 4,
  });
  return { ...codeWindow, qrSvg };
}

async function getSessionState(context, { sessionId }) {
  const session =
    sessionId && (await getSessionDisplayState(context, sessionId));
  if (!session) return null;
  const windows = await Promise.all(
    session.windows.slice(0, WINDOW_COUNT).map(renderWindow),
  );
  return { ...session, windows };
}

async function getRunState(context, { classId }) {
  const run = await findLiveRun(context.database, classId);
  return run ? getRunDisplayState(context, run.id) : null;
}

export async function getDisplayState(context, { displayToken }) {
  const display = await authenticateDisplay(context, displayToken);
  if (!display.classId) {
    return {
      serverTime: context.clock.now(),
      pairingCode: display.pairingCode,
    };
  }

  return {
    classRecord: {
      name: display.className,
      joinCode: display.joinCode,
      timeZone: display.timeZone,
    },
    session: await getSessionState(context, display),
    run: await getRunState(context, display),
    serverTime: context.clock.now(),
  };
}
