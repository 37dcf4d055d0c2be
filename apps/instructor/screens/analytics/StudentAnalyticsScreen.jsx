import {
  Card,
  Divider,
  hasQueryContent,
  joinDetails,
  QueryList,
  Screen,
  SegmentedControl,
  Text,
} from "@rostrum/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import PeriodHeader from "../../components/analytics/PeriodHeader";
import RateStats from "../../components/analytics/RateStats";
import SegmentReason from "../../components/analytics/SegmentReason";
import StudentRunRow from "../../components/analytics/StudentRunRow";
import StudentSessionRow from "../../components/analytics/StudentSessionRow";
import { useStudentAnalytics } from "../../hooks/analytics/useAnalytics";
import { DEFAULT_PERIOD } from "../../utils/analytics/periods";

const LIST_NAMES = ["sessions", "runs"];

const getItemId = (item) => item.sessionId ?? item.runId;

export default function StudentAnalyticsScreen({ route }) {
  const { t } = useTranslation("analytics");
  const { classId, studentId, period = DEFAULT_PERIOD } = route.params;
  const [listName, setListName] = useState("sessions");
  const query = useStudentAnalytics(classId, studentId, period);
  const student = query.data;

  const header = hasQueryContent(query) && (
    <>
      <Card>
        <View>
          <Text variant="subtitle">{student.name}</Text>
          <Text variant="caption" selectable>
            {joinDetails(
              student.externalId,
              student.email !== student.externalId && student.email,
            )}
          </Text>
        </View>
        <RateStats figures={student} />
        <Divider />
        <View>
          <Text variant="caption">
            {t("student.attendedTotal", {
              attendedCount: student.attendedCount,
              count: student.recordCount,
            })}
          </Text>
          <Text variant="caption">
            {t("student.answeredTotal", {
              answeredCount: student.answeredCount,
              count: student.offeredCount,
            })}
          </Text>
        </View>
      </Card>
      <SegmentReason student={student} />
      <SegmentedControl
        label={t("student.title")}
        options={LIST_NAMES.map((value) => ({
          value,
          label: t(`student.lists.${value}`),
        }))}
        value={listName}
        onChange={setListName}
      />
    </>
  );

  function renderItem({ item }) {
    return item.sessionId ? (
      <StudentSessionRow session={item} timeZone={student.timeZone} />
    ) : (
      <StudentRunRow run={item} timeZone={student.timeZone} />
    );
  }

  return (
    <Screen
      header={
        <PeriodHeader
          title={t("student.title")}
          classId={classId}
          period={period}
        />
      }
    >
      <QueryList
        query={query}
        items={student?.[listName]}
        variant="rows"
        keyExtractor={getItemId}
        header={header}
        empty={
          <Text color="muted" align="center">
            {t(`student.empty.${listName}`)}
          </Text>
        }
        renderItem={renderItem}
      />
    </Screen>
  );
}
