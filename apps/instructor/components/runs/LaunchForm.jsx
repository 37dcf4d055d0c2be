import { useNavigation } from "@react-navigation/native";
import { getServerTimeMs } from "@rostrum/api";
import {
  FormScreen,
  Icon,
  joinDetails,
  ListGroup,
  Notice,
  OptionCard,
  SwitchRow,
  Text,
  theme,
  useForm,
} from "@rostrum/ui";
import Clock from "lucide-react-native/icons/clock";
import Play from "lucide-react-native/icons/play";
import Radio from "lucide-react-native/icons/radio";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useClass } from "../../hooks/classes/useClasses";
import { useLaunchRun } from "../../hooks/runs/useRun";
import { useLiveRun } from "../../hooks/runs/useRunLists";
import { describeRun, describeTiming } from "../../utils/runState";
import ClosingTimeField from "./ClosingTimeField";

function getEndOfTomorrow() {
  const time = new Date(getServerTimeMs());
  time.setDate(time.getDate() + 1);
  time.setHours(23, 59, 0, 0);
  return time;
}

export default function LaunchForm({ header, activity, initialPacing }) {
  const { t } = useTranslation("runs");
  const navigation = useNavigation();
  const [defaultClosingTime] = useState(getEndOfTomorrow);
  const launchMutation = useLaunchRun();
  const { classId } = activity;
  const liveRun = useLiveRun(classId);
  const hasNoSession = useClass(classId).data?.liveSession === null;

  const form = useForm({
    initialValues: {
      pacing: initialPacing,
      closesAt: defaultClosingTime,
      anonymous: false,
    },
    fieldsByErrorCode: { closing_time_passed: "closesAt" },
    async onSubmit({ pacing, closesAt, anonymous }) {
      const run = await launchMutation.mutateAsync({
        activityId: activity.id,
        anonymous,
        closesAt: pacing === "live" ? undefined : closesAt.toISOString(),
      });
      navigation.replace("RunMonitor", { runId: run.id });
    },
  });
  const isLive = form.values.pacing === "live";
  const needsSession = activity.checkedInOnly && hasNoSession;
  const isBlockedByLiveRun =
    isLive &&
    liveRun !== undefined &&
    !form.isSubmitting &&
    !launchMutation.isSuccess;

  return (
    <FormScreen
      form={form}
      header={header}
      canDiscard
      submitIcon={Play}
      submitLabel={isLive ? t("launch.startLive") : t("launch.openNow")}
      isSubmitDisabled={needsSession || isBlockedByLiveRun}
      offlineMessage={t("common:liveNeedsConnection")}
    >
      <View style={styles.summary}>
        <Text variant="prompt">{activity.title}</Text>
        <Text variant="caption">
          {joinDetails(
            describeRun(activity),
            describeTiming({
              ...activity,
              questionCount: activity.questionIds.length,
            }),
          )}
        </Text>
      </View>
      {needsSession && (
        <Notice
          tone="warning"
          message={t("errors.session_required")}
          action={{
            label: t("launch.startSession"),
            onPress: () => navigation.navigate("SessionStart", { classId }),
          }}
        />
      )}
      {isBlockedByLiveRun && (
        <Notice
          tone="warning"
          message={t("errors.run_already_live")}
          action={{
            label: t("launch.showLiveRun"),
            onPress: () =>
              navigation.navigate("RunMonitor", { runId: liveRun.id }),
          }}
        />
      )}
      <View
        role="radiogroup"
        aria-label={t("launch.pacingLabel")}
        style={styles.options}
      >
        {["live", "self_paced"].map((pacing) => (
          <OptionCard
            key={pacing}
            title={t(`launch.pacing.${pacing}.title`)}
            description={t(`launch.pacing.${pacing}.description`)}
            leading={<Icon icon={pacing === "live" ? Radio : Clock} />}
            isSelected={form.values.pacing === pacing}
            onPress={() => form.setFieldValue("pacing", pacing)}
          />
        ))}
      </View>
      {!isLive && <ClosingTimeField form={form} />}
      {activity.kind === "poll" && (
        <ListGroup>
          <SwitchRow
            label={t("launch.anonymous")}
            description={t("launch.anonymousHint")}
            value={form.values.anonymous}
            onChange={(anonymous) => form.setFieldValue("anonymous", anonymous)}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: theme.spacing.xs },
  options: { gap: theme.spacing.sm },
});
