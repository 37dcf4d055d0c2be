import { useNavigation } from "@react-navigation/native";
import {
  Badge,
  EmptyState,
  formatDate,
  formatPercent,
  joinDetails,
  ListRow,
  QueryList,
  Text,
  TextButton,
} from "@rostrum/ui";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useClassSessions } from "../../hooks/sessions/useSessions";
import EditQueueNotice from "../attendance/EditQueueNotice";

export default function SessionList({ classRecord, header }) {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const query = useClassSessions(classRecord.id);
  const sessions = query.data?.items ?? [];
  const recordAction = classRecord.archived
    ? undefined
    : {
        icon: CalendarPlus,
        label: t("past.title"),
        onPress: () =>
          navigation.navigate("PastSession", { classId: classRecord.id }),
      };

  function renderSession({ item: session }) {
    const { id, state, mode, startedAt, attendedCount, expectedCount } =
      session;
    const isLive = state === "live";
    return (
      <ListRow
        title={formatDate(startedAt, "dateTime", classRecord.timeZone)}
        subtitle={joinDetails(
          t(`common:mode.${mode}`),
          !isLive && t("list.attended", { attendedCount, expectedCount }),
        )}
        trailing={
          isLive ? (
            <Badge tone="success" icon={Radio} label={t("list.live")} />
          ) : (
            <Text variant="heading">
              {formatPercent(session.attendanceRate)}
            </Text>
          )
        }
        onPress={() =>
          navigation.navigate(isLive ? "LiveSession" : "SessionResults", {
            sessionId: id,
          })
        }
      />
    );
  }

  return (
    <QueryList
      variant="rows"
      query={query}
      items={sessions}
      renderItem={renderSession}
      header={
        <>
          {header}
          <EditQueueNotice />
          {recordAction && sessions.length > 0 && (
            <TextButton {...recordAction} style={styles.recordButton} />
          )}
        </>
      }
      empty={
        <EmptyState
          icon={CalendarCheck}
          title={t("list.emptyTitle")}
          message={t("list.emptyMessage")}
          action={recordAction && { ...recordAction, variant: "secondary" }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  recordButton: { alignSelf: "flex-start" },
});
