import { StatRow } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { METRICS } from "../../utils/analytics/metrics";

export default function RateStats({ figures }) {
  const { t } = useTranslation("analytics");
  return (
    <StatRow
      stats={METRICS.map(({ name, formatValue }) => ({
        label: t(`metrics.${name}`),
        value: formatValue(figures?.[name] ?? null),
      }))}
    />
  );
}
