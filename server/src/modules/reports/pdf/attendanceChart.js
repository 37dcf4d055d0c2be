import range from "lodash-es/range.js";
import { formatDate, formatPercent } from "./format.js";
import { allocateHeight, drawHeading } from "./pageFrame.js";
import { drawText } from "./text.js";
import { colors, page, textStyles } from "./theme.js";

const CHART_HEIGHT = 150;
const PLOT_HEIGHT = 124;
const PLOT_LEFT = page.left + 32;
const PLOT_WIDTH = page.right - PLOT_LEFT - 8;
const GRID_STEP = 20;
const MAX_AXIS_START = 60;
const MAX_DATE_LABELS = 8;
const DATE_LABEL_WIDTH = 50;

/** Draws each session's attendance rate as a line chart; nothing without a counted session. */
export function drawAttendanceChart(document, allSessions, timeZone) {
  const sessions = allSessions.filter(
    (session) => session.attendanceRate !== null,
  );
  if (sessions.length === 0) return;
  drawHeading(document, "Attendance over time", CHART_HEIGHT);

  const bottom = allocateHeight(document, CHART_HEIGHT) + 6 + PLOT_HEIGHT;
  const lowestRate = Math.min(
    MAX_AXIS_START,
    ...sessions.map((session) => session.attendanceRate),
  );
  const axisStart = Math.floor(lowestRate / GRID_STEP) * GRID_STEP;
  const getY = (rate) =>
    bottom - (PLOT_HEIGHT * (rate - axisStart)) / (100 - axisStart);
  const getX = (index) =>
    PLOT_LEFT +
    PLOT_WIDTH * (sessions.length === 1 ? 0.5 : index / (sessions.length - 1));
  const points = sessions.map((session, index) => [
    getX(index),
    getY(session.attendanceRate),
  ]);

  document
    .polygon([getX(0), bottom], ...points, [getX(sessions.length - 1), bottom])
    .fill(colors.brandTint);

  for (const rate of range(axisStart, 100 + GRID_STEP, GRID_STEP)) {
    const y = getY(rate);
    document
      .moveTo(PLOT_LEFT, y)
      .lineTo(PLOT_LEFT + PLOT_WIDTH, y)
      .lineWidth(0.5)
      .stroke(colors.divider);
    drawText(document, formatPercent(rate), {
      ...textStyles.caption,
      x: page.left,
      y: y - textStyles.caption.lineHeight / 2,
      width: PLOT_LEFT - page.left,
    });
  }

  document
    .path(`M${points.join("L")}`)
    .lineWidth(1.75)
    .lineJoin("round")
    .stroke(colors.brand);
  for (const [x, y] of points) document.circle(x, y, 2.25).fill(colors.brand);

  for (const index of range(
    0,
    sessions.length,
    Math.ceil(sessions.length / MAX_DATE_LABELS),
  )) {
    drawText(
      document,
      formatDate(sessions[index].startedAt, "date", timeZone),
      {
        ...textStyles.caption,
        x: getX(index) - DATE_LABEL_WIDTH / 2,
        y: bottom + 6,
        width: DATE_LABEL_WIDTH,
        align: "center",
      },
    );
  }
}
