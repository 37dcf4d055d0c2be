import { formatPercent, ProgressBar, Row, Text } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** Card content: `title` above the student's attendance count, rate and bar. */
export default function AttendanceSummary({ title, enrollment }) {
  const { t } = useTranslation("classes");
  const { attendedCount, recordCount, attendanceRate } = enrollment;
  const hasRate = attendanceRate !== null;

  return (
    <>
      <Row gap="md">
        <View style={styles.texts}>
          <Text variant="subtitle" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption">
            {t("attended", { attendedCount, count: recordCount })}
          </Text>
        </View>
        {hasRate && (
          <Text variant="title">{formatPercent(attendanceRate)}</Text>
        )}
      </Row>
      {hasRate && <ProgressBar value={attendanceRate} />}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
