import { Section } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useRuns } from "../../hooks/runs/useRunLists";
import RunGroup from "./RunGroup";

export default function SessionRuns({ session }) {
  const { t } = useTranslation("runs");
  const query = useRuns(session.classId, { sessionId: session.id });
  if (query.isPending || query.data?.items.length === 0) return null;

  return (
    <Section title={t("list.sessionTitle")}>
      <RunGroup query={query} />
    </Section>
  );
}
