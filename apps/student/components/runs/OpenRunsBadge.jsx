import { Badge, Row, useRefetchOnFocus } from "@rostrum/ui";
import countBy from "lodash/countBy";
import Pencil from "lucide-react-native/icons/pencil";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { useOpenRuns } from "../../hooks/runs/useRunLists";
import { hasUnstartedQuestion } from "../../utils/runState";

export default function OpenRunsBadge({ classId }) {
  const { t } = useTranslation("runs");
  const query = useOpenRuns();
  useRefetchOnFocus(query);
  const runs = query.data?.items.filter((run) => run.classId === classId) ?? [];
  const liveRun = runs.find((run) => run.pacing === "live");
  const unfinishedRuns = runs.filter(hasUnstartedQuestion);
  if (!liveRun && unfinishedRuns.length === 0) return null;

  return (
    <Row isWrapping>
      {liveRun && (
        <Badge
          tone="success"
          icon={Radio}
          label={t(`badge.live.${liveRun.kind}`)}
        />
      )}
      {Object.entries(countBy(unfinishedRuns, "kind")).map(([kind, count]) => (
        <Badge
          key={kind}
          icon={Pencil}
          label={t(`badge.pending.${kind}`, { count })}
        />
      ))}
    </Row>
  );
}
