import {
  FormError,
  getErrorMessage,
  hasQueryContent,
  Icon,
  joinDetails,
  ListGroup,
  ListRow,
  QueryPlaceholder,
  Section,
  SwitchRow,
  Text,
  theme,
} from "@rostrum/ui";
import partition from "lodash/partition";
import CirclePlay from "lucide-react-native/icons/circle-play";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useClassActivities } from "../../hooks/library/useActivities";
import { useLaunchRun } from "../../hooks/runs/useRun";
import { describeRun } from "../../utils/runState";
import QuickPollOptions from "./QuickPollOptions";

export default function LaunchPanel({ classId, linkedActivityId, onLaunched }) {
  const { t } = useTranslation("runs");
  const query = useClassActivities(classId);
  const launchMutation = useLaunchRun();
  const [isAnonymous, setIsAnonymous] = useState(false);
  const [linkedActivities, otherActivities] = partition(
    query.data?.items.filter((activity) => activity.state !== "draft"),
    (activity) => activity.id === linkedActivityId,
  );

  function handleLaunch(request) {
    if (!launchMutation.isPending) {
      launchMutation.mutate(request, { onSuccess: onLaunched });
    }
  }

  function renderActivity(activity) {
    return (
      <ListRow
        key={activity.id}
        title={activity.title}
        subtitle={joinDetails(
          describeRun(activity),
          t("common:questionCount", { count: activity.questionIds.length }),
        )}
        trailing={<Icon icon={CirclePlay} size={28} />}
        onPress={() =>
          handleLaunch({
            activityId: activity.id,
            anonymous: isAnonymous && activity.kind === "poll",
          })
        }
      />
    );
  }

  return (
    <View
      aria-busy={launchMutation.isPending}
      style={[styles.panel, launchMutation.isPending && styles.pending]}
    >
      <FormError
        message={launchMutation.error && getErrorMessage(launchMutation.error)}
      />
      {linkedActivities.length > 0 && (
        <Section title={t("launch.linked")}>
          <ListGroup>{linkedActivities.map(renderActivity)}</ListGroup>
        </Section>
      )}
      <Section title={t("launch.quickPoll")}>
        <QuickPollOptions
          onSelect={(type) =>
            handleLaunch({ classId, type, anonymous: isAnonymous })
          }
        />
        <SwitchRow
          label={t("launch.anonymous")}
          description={t("launch.anonymousHint")}
          value={isAnonymous}
          onChange={setIsAnonymous}
        />
      </Section>
      <Section title={t("launch.published")}>
        {!hasQueryContent(query) && (
          <QueryPlaceholder query={query} skeleton="rows" />
        )}
        {otherActivities.length > 0 && (
          <ListGroup>{otherActivities.map(renderActivity)}</ListGroup>
        )}
        {hasQueryContent(query) && otherActivities.length === 0 && (
          <Text color="muted">{t("launch.nonePublished")}</Text>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: theme.spacing.md },
  pending: { opacity: theme.opacity.pressed },
});
