import {
  Button,
  Card,
  formatDate,
  joinDetails,
  LiveCounter,
  Notice,
  QueryList,
  Screen,
  Sheet,
  showToast,
  StackHeader,
  Text,
} from "@rostrum/ui";
import Clock from "lucide-react-native/icons/clock";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { describeRun } from "../../utils/runState";
import ClosingTimeForm from "./ClosingTimeForm";
import EndRunSheet from "./EndRunSheet";
import QuestionResultCard from "./QuestionResultCard";

export default function SelfPacedMonitor({ query }) {
  const { t } = useTranslation("runs");
  const endSheetRef = useRef(null);
  const timeSheetRef = useRef(null);
  const run = query.data;
  const { startedCount, finishedCount } = run.progress;
  const eligibleCount = Math.max(run.questions[0].eligibleCount, startedCount);

  async function handleTimeSaved() {
    await timeSheetRef.current.close();
    showToast(t("selfPaced.timeSaved"));
  }

  const listHeader = (
    <>
      <Card variant="brand">
        <LiveCounter
          count={finishedCount}
          total={eligibleCount}
          label={t("selfPaced.finished")}
        />
        <Text variant="caption">
          {joinDetails(
            t("selfPaced.inProgress", { count: startedCount - finishedCount }),
            t("selfPaced.notStarted", { count: eligibleCount - startedCount }),
          )}
        </Text>
      </Card>
      <Notice
        icon={Clock}
        message={t("selfPaced.closes", {
          time: formatDate(run.closesAt, "dateTime"),
        })}
        action={{
          label: t("selfPaced.change"),
          onPress: () => timeSheetRef.current.open(),
        }}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={run.title} subtitle={describeRun(run)} />}
      footer={
        <Button
          variant="secondary"
          label={t(`end.action.${run.kind}`)}
          onPress={() => endSheetRef.current.open()}
        />
      }
    >
      <QueryList
        query={query}
        items={run.questions}
        header={listHeader}
        renderItem={({ item }) => (
          <QuestionResultCard runId={run.id} question={item} />
        )}
      />
      <EndRunSheet ref={endSheetRef} run={run} />
      <Sheet ref={timeSheetRef} title={t("selfPaced.changeTitle")}>
        <ClosingTimeForm run={run} onSaved={handleTimeSaved} />
      </Sheet>
    </Screen>
  );
}
