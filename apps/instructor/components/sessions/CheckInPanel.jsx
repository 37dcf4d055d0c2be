import { useNavigation } from "@react-navigation/native";
import {
  Button,
  LiveCounter,
  Notice,
  Row,
  Skeleton,
  Text,
  TextButton,
  theme,
} from "@rostrum/ui";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useClass } from "../../hooks/classes/useClasses";
import RecentCheckIns from "./RecentCheckIns";

/** The part of the live screen below the codes. Marking by hand stays available when `liveQuery` fails. */
export default function CheckInPanel({ session, liveQuery }) {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const liveState = liveQuery.data;
  const joinCode = useClass(session.classId).data?.joinCode;
  const openAttendance = () =>
    navigation.navigate("LiveAttendance", { sessionId: session.id });

  if (!liveState) {
    return (
      <View style={styles.panel}>
        {liveQuery.isError && (
          <Notice
            tone="warning"
            message={t("live.countUnavailable")}
            action={{ label: t("common:retry"), onPress: liveQuery.refetch }}
          />
        )}
        {liveQuery.failureCount > 0 ? (
          <Button
            variant="secondary"
            label={t("live.markByHand")}
            onPress={openAttendance}
          />
        ) : (
          <Skeleton variant="rows" />
        )}
      </View>
    );
  }

  const { checkedInCount, studentCount, pendingCount, recentCheckIns } =
    liveState;
  return (
    <View style={styles.panel}>
      <LiveCounter
        count={checkedInCount}
        total={studentCount}
        label={t("live.checkedIn")}
        trailing={
          <TextButton label={t("live.seeAll")} onPress={openAttendance} />
        }
      />
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          icon={UserPlus}
          message={t("live.pending", { count: pendingCount })}
          action={{
            label: t("live.review"),
            onPress: () =>
              navigation.navigate("PendingRequests", {
                classId: session.classId,
              }),
          }}
        />
      )}
      {recentCheckIns.length > 0 ? (
        <RecentCheckIns sessionId={session.id} checkIns={recentCheckIns} />
      ) : (
        <Text color="muted">{t("live.waiting")}</Text>
      )}
      {joinCode !== undefined && (
        <Row isWrapping>
          <Text variant="caption">{t("live.joinHint")}</Text>
          <Text variant="strong">{joinCode}</Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.background,
  },
});
