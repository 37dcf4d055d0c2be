import { hasQueryContent, ListGroup, Notice, Text } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import RunRow from "./RunRow";

/** The runs of a `useRuns` query as a group of rows, with compact load states for use inside a screen. */
export default function RunGroup({ query, emptyMessage }) {
  const { t } = useTranslation("runs");

  if (!hasQueryContent(query)) {
    if (query.failureCount === 0) return null;
    return (
      <Notice
        tone="warning"
        message={t("list.loadError")}
        action={{ label: t("common:retry"), onPress: query.refetch }}
      />
    );
  }
  if (query.data.items.length === 0) {
    return emptyMessage ? <Text color="muted">{emptyMessage}</Text> : null;
  }
  return (
    <ListGroup>
      {query.data.items.map((run) => (
        <RunRow key={run.id} run={run} />
      ))}
    </ListGroup>
  );
}
