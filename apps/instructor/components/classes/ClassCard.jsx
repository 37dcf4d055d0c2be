import { useNavigation } from "@react-navigation/native";
import { getServerTimeMs } from "@rostrum/api";
import {
  Card,
  formatDate,
  formatPercent,
  Icon,
  joinDetails,
  MS_PER_DAY,
  ProgressBar,
  Row,
  Text,
} from "@rostrum/ui";
import { t } from "i18next";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import ClassBadges from "./ClassBadges";

function formatLastSession({ lastSessionAt, timeZone }) {
  if (!lastSessionAt) return t("classes:card.noSessions");
  const nowMs = getServerTimeMs();
  const isSameDate = (timeMs) =>
    formatDate(timeMs, "fullDate", timeZone) ===
    formatDate(lastSessionAt, "fullDate", timeZone);
  if (isSameDate(nowMs)) return t("classes:card.lastSessionToday");
  if (isSameDate(nowMs - MS_PER_DAY)) {
    return t("classes:card.lastSessionYesterday");
  }
  return t("classes:card.lastSession", {
    date: formatDate(lastSessionAt, "date", timeZone),
  });
}

export default function ClassCard({ classRecord }) {
  const navigation = useNavigation();
  const { id, name, term, studentCount, attendanceRate } = classRecord;
  const hasRate = attendanceRate !== null;

  return (
    <Card onPress={() => navigation.navigate("Class", { classId: id })}>
      <Row gap="md">
        <View style={styles.fill}>
          <Text variant="subtitle" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption">
            {joinDetails(
              term,
              t("common:studentCount", { count: studentCount }),
            )}
          </Text>
        </View>
        {hasRate ? (
          <Text variant="title">{formatPercent(attendanceRate)}</Text>
        ) : (
          <Icon icon={ChevronRight} color="muted" />
        )}
      </Row>
      {hasRate && <ProgressBar value={attendanceRate} />}
      <Row>
        <Text variant="caption" style={styles.fill}>
          {formatLastSession(classRecord)}
        </Text>
        {hasRate && (
          <Text variant="caption">{t("classes:card.attendance")}</Text>
        )}
      </Row>
      <ClassBadges classRecord={classRecord} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
