import { joinDetails, StackHeader } from "@rostrum/ui";
import { useClass } from "../../hooks/classes/useClasses";
import { formatPeriod } from "../../utils/analytics/periods";

export default function PeriodHeader({ title, classId, period }) {
  const { data: classRecord } = useClass(classId);
  return (
    <StackHeader
      title={title}
      subtitle={joinDetails(formatPeriod(period), classRecord?.name)}
    />
  );
}
