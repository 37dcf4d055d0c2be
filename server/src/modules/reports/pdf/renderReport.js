import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { classReport } from "./classReport.js";
import { formatDate, joinDetails } from "./format.js";
import { drawTitleHeader, drawPageMargins } from "./pageFrame.js";
import { sessionReport } from "./sessionReport.js";
import { drawSummaryFigures } from "./summary.js";
import { page } from "./theme.js";

/** The worker's entry point. Resolves with the bytes of the PDF. */
export default function renderReport(report) {
  const { name: className, term, timeZone } = report.classRecord;
  const { describeReport, drawSections } = report.session
    ? sessionReport
    : classReport;
  const { reportName, period, facts } = describeReport(report);
  const document = new PDFDocument({
    size: [page.width, page.height],
    margin: 0,
    bufferPages: true,
    lang: "en",
    displayTitle: true,
    info: {
      Title: joinDetails(className, reportName),
      Creator: "Rostrum",
      CreationDate: report.createdAt,
    },
  });

  drawTitleHeader(document, {
    reportName,
    className,
    details: joinDetails(period, ...facts, term),
  });
  drawSummaryFigures(document, report);
  drawSections(document, report);
  drawPageMargins(document, {
    className,
    headerText: joinDetails(reportName, period),
    footerText: joinDetails(
      "Rostrum",
      `Created ${formatDate(report.createdAt, "fullDate", timeZone)}`,
      timeZone,
    ),
  });
  document.end();
  return buffer(document);
}
