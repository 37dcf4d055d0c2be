import { getElement, setQrImage, setTexts, showView } from "./dom.js";
import { formatFallbackCode, formatPercent } from "./format.js";

const LONG_NAME_LENGTH = 30;

function describeLateTime({ lateAt }, { timeZone }, nowMs) {
  if (nowMs > Date.parse(lateAt)) return "Check-ins now count as late";
  const time = new Date(lateAt).toLocaleTimeString(undefined, {
    timeStyle: "short",
    timeZone,
  });
  return `On time until ${time}`;
}

export function renderCheckIn({
  classRecord,
  session,
  run,
  codeWindow,
  nowMs,
}) {
  const { mode, checkedInCount, studentCount } = session;
  setTexts({
    "class-name": classRecord.name,
    "check-in-instruction":
      mode === "online"
        ? "Type this code in Rostrum Student to check in"
        : "Scan with Rostrum Student to check in",
    "fallback-code": formatFallbackCode(codeWindow.fallbackCode),
    "checked-in-count": checkedInCount.toLocaleString(),
    "student-count": `/ ${studentCount.toLocaleString()}`,
    "late-time": describeLateTime(session, classRecord, nowMs),
    "next-run": run ? `Up next: ${run.title}` : "",
    "join-code": classRecord.joinCode,
  });
  setQrImage(getElement("check-in-qr"), codeWindow.qrSvg);
  getElement("class-name").classList.toggle(
    "is-long",
    classRecord.name.length > LONG_NAME_LENGTH,
  );
  getElement("fallback").hidden = !codeWindow.fallbackCode;
  getElement("checked-in-bar").style.width = formatPercent(
    checkedInCount,
    studentCount,
  );
  getElement("check-in-view").dataset.mode = mode;
  showView("check-in-view");
}
