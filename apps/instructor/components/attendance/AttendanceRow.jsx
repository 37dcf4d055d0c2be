import { useNavigation } from "@react-navigation/native";
import {
  Avatar,
  Badge,
  Chip,
  formatDate,
  formatScore,
  joinDetails,
  ListRow,
  Row,
  showErrorToast,
  StatusBadge,
  theme,
} from "@rostrum/ui";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Flag from "lucide-react-native/icons/flag";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { queueManualMark } from "../../hooks/attendance/useAttendance";

function describeRecord(t, record, timeZone) {
  if (record.note) return record.note;
  if (record.method === "manual") return t("source.manual");
  if (record.checkedInAt) {
    return formatDate(record.checkedInAt, "time", timeZone);
  }
  return record.status ? t("source.none") : record.externalId;
}

function AttendanceRow({ session, record, score }) {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const { studentId, name, status } = record;
  const hasQuickMark = !status && !record.isUnsent && session.state === "live";

  const badges = (
    <View style={styles.badges}>
      {status ? (
        <StatusBadge status={status} />
      ) : (
        <Badge label={t("notMarked")} />
      )}
      {record.isFlagged && (
        <Badge tone="warning" icon={Flag} label={t("samePhone")} />
      )}
      {record.isUnsent && (
        <Badge icon={CloudUpload} label={t("queue.unsent")} />
      )}
    </View>
  );

  return (
    <Row>
      <View style={styles.details}>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={joinDetails(
            describeRecord(t, record, session.timeZone),
            Number.isFinite(score) && t("score", { score: formatScore(score) }),
            record.isRemoved && t("removed"),
          )}
          trailing={hasQuickMark ? null : badges}
          onPress={() =>
            navigation.navigate("AttendanceRecord", {
              sessionId: session.id,
              studentId,
            })
          }
        />
      </View>
      {hasQuickMark && (
        <Chip
          label={t("markPresent")}
          accessibilityLabel={t("markStudentPresent", { name })}
          onPress={() =>
            queueManualMark({
              sessionId: session.id,
              record,
              status: "present",
            }).catch(showErrorToast)
          }
        />
      )}
    </Row>
  );
}

export default memo(AttendanceRow);

const styles = StyleSheet.create({
  details: { flex: 1 },
  badges: { alignItems: "flex-end", gap: theme.spacing.xs },
});
