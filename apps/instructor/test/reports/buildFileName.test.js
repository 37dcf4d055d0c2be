import { buildFileName } from "../../utils/reports/buildFileName";

test.each([
  [
    "path and URL characters",
    '../Bio: 101/A #2 "50%"?',
    "Bio-101-A-2-50-report.pdf",
  ],
  [
    "letters of any script",
    "生物学 जीव विज्ञान",
    "生物学-जीव-विज्ञान-report.pdf",
  ],
  ["no letters", "🧬 ...", "report.pdf"],
  ["200 characters", "𠮷".repeat(200), `${"𠮷".repeat(50)}-report.pdf`],
])(
  "buildFileName handles a class name with %s",
  (description, className, expectedName) => {
    expect(buildFileName(className, "report.pdf")).toBe(expectedName);
  },
);
