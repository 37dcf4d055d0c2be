import { useNavigation } from "@react-navigation/native";
import { EmptyState, QueryList, TextButton } from "@rostrum/ui";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useClassSessions } from "../../hooks/sessions/useSessions";
import EditQueueNotice from "../attendance/EditQueueNotice";
import SessionCard from "./SessionCard";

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

  return (
    <QueryList
      query={query}
      items={sessions}
      renderItem={({ item }) => (
        <SessionCard session={item} timeZone={classRecord.timeZone} />
      )}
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
