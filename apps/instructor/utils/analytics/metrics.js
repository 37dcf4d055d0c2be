import { formatPercent, formatScore } from "@rostrum/ui";

export const METRICS = [
  { name: "attendanceRate", formatValue: formatPercent },
  { name: "participationRate", formatValue: formatPercent },
  { name: "averageScore", formatValue: formatScore },
];
