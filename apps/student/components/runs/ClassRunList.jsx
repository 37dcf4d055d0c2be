import {
  describeActivity,
  EmptyState,
  hasQueryContent,
  joinDetails,
  ListGroup,
  ListRow,
  QueryList,
  Section,
} from "@rostrum/ui";
import partition from "lodash/partition";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";
import { useOwnRuns } from "../../hooks/runs/useRunLists";
import EndedRunRow from "./EndedRunRow";
import OpenRunCard from "./OpenRunCard";

export default function ClassRunList({ classId, header }) {
  const { t } = useTranslation("runs");
  const query = useOwnRuns(classId);
  const { items = [], upcomingActivities = [] } = hasQueryContent(query)
    ? query.data
    : {};
  const [openRuns, endedRuns] = partition(items, (run) => run.endedAt === null);
  const isEmpty = items.length === 0 && upcomingActivities.length === 0;

  const listHeader = (
    <>
      {header}
      {openRuns.map((run) => (
        <OpenRunCard key={run.id} run={run} />
      ))}
      {upcomingActivities.length > 0 && (
        <Section title={t("list.upcoming")}>
          <ListGroup>
            {upcomingActivities.map((activity) => (
              <ListRow
                key={activity.id}
                title={activity.title}
                subtitle={joinDetails(
                  describeActivity(activity.kind, activity.questionCount),
                  t("list.notOpen"),
                )}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {endedRuns.length > 0 && <Section title={t("list.results")} />}
    </>
  );

  return (
    <QueryList
      query={query}
      items={endedRuns}
      variant="rows"
      header={listHeader}
      renderItem={({ item }) => <EndedRunRow run={item} />}
      empty={
        isEmpty ? (
          <EmptyState
            icon={ListChecks}
            title={t("list.emptyTitle")}
            message={t("list.emptyMessage")}
          />
        ) : null
      }
    />
  );
}
