import { getElement, setQrImage, setTexts, showView } from "./dom.js";
import { formatFallbackCode, formatPercent, joinDetails } from "./format.js";
import { createQuestionContent } from "./questionContent.js";

const WARNING_SECONDS = 5;
const MIN_TEXT_SCALE = 0.3;
const TEXT_SCALE_STEP = 0.04;

let renderedQuestionJson;

/** Shrinks the card's text until it fits, since nobody can scroll a projector. */
export function fitQuestion() {
  const card = getElement("question-card");
  for (let scale = 1; scale >= MIN_TEXT_SCALE; scale -= TEXT_SCALE_STEP) {
    card.style.setProperty("--text-scale", scale);
    if (card.scrollHeight <= card.clientHeight) return;
  }
}

/** Rebuilds the card only when the question changes, so its bars animate once. */
function renderCard(run) {
  const questionJson = JSON.stringify(run.question);
  if (questionJson === renderedQuestionJson) return;
  renderedQuestionJson = questionJson;
  getElement("question-card").replaceChildren(...createQuestionContent(run));
  fitQuestion();
}

function renderCountdown({ openedAt, closesAt, closedAt }, nowMs) {
  const isClosed = closedAt !== null;
  const durationMs = Date.parse(closesAt) - Date.parse(openedAt);
  const remainingMs = isClosed ? 0 : Math.max(0, Date.parse(closesAt) - nowMs);
  const seconds = Math.ceil(remainingMs / 1000);

  setTexts({ countdown: isClosed ? "Closed" : String(seconds) });
  const countdown = getElement("countdown");
  countdown.classList.toggle("is-closed", isClosed);
  countdown.classList.toggle("is-ending", seconds <= WARNING_SECONDS);
  countdown.style.setProperty(
    "--remaining-percent",
    formatPercent(remainingMs, durationMs),
  );
}

/** `codeWindow` is undefined for a run without a session. */
export function renderQuestion({ run, codeWindow, nowMs }) {
  const { question, answeredCount, eligibleCount } = run;
  // The card can be measured only while it is visible.
  showView("question-view");
  setTexts({
    "question-number": joinDetails(
      `Question ${question.questionIndex + 1} of ${run.questionCount}`,
      question.roundNumber > 1 && `Round ${question.roundNumber}`,
    ),
    "run-title": run.title,
    "answered-count": answeredCount.toLocaleString(),
    "eligible-count": `/ ${eligibleCount.toLocaleString()}`,
    "late-code": formatFallbackCode(codeWindow?.fallbackCode),
  });
  getElement("answered-bar").style.width = formatPercent(
    answeredCount,
    eligibleCount,
  );
  getElement("late-check-in").hidden = !codeWindow;
  if (codeWindow) setQrImage(getElement("late-qr"), codeWindow.qrSvg);
  renderCountdown(question, nowMs);
  renderCard(run);
}
