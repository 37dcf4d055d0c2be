import { formatNumber, ListGroup, ListRow, Section, Text } from "@rostrum/ui";
import { useTranslation } from "react-i18next";

/** Lists what deleting the account removes, and what stays with other users. */
export default function DeletionSummary({ summary }) {
  const { t } = useTranslation("account");

  const removedItems = [
    { title: t("deletion.classes"), count: summary.classCount },
    { title: t("deletion.students"), count: summary.studentCount },
    { title: t("deletion.sessions"), count: summary.sessionCount },
    { title: t("deletion.runs"), count: summary.runCount },
    { title: t("deletion.activities"), count: summary.activityCount },
    { title: t("deletion.questions"), count: summary.questionCount },
    { title: t("deletion.reports"), count: summary.reportCount },
    { title: t("deletion.posts"), count: summary.postCount },
  ].filter(({ count }) => count > 0);

  const retentionNotes = [
    summary.enrollmentCount > 0 &&
      t("deletion.enrollmentsStay", { count: summary.enrollmentCount }),
    summary.commentCount > 0 && t("deletion.commentsStay"),
    summary.hasStoreSubscription && t("deletion.subscriptionStays"),
  ].filter(Boolean);

  return (
    <>
      <Section title={t("deletion.removedTitle")}>
        <ListGroup>
          <ListRow
            title={t("deletion.account")}
            subtitle={t("deletion.bothApps")}
          />
          {removedItems.map(({ title, count }) => (
            <ListRow
              key={title}
              accessible
              title={title}
              trailing={<Text>{formatNumber(count)}</Text>}
            />
          ))}
        </ListGroup>
      </Section>
      {retentionNotes.length > 0 && (
        <Section title={t("deletion.retainedTitle")}>
          {retentionNotes.map((note) => (
            <Text key={note}>{note}</Text>
          ))}
        </Section>
      )}
    </>
  );
}
