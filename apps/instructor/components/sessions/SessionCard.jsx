import { useNavigation } from "@react-navigation/native";
import {
  Badge,
  Card,
  formatDate,
  formatPercent,
  joinDetails,
  ProgressBar,
  Row,
  Text,
} from "@rostrum/ui";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function SessionCard({ session, timeZone }) {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const { mode, startedAt, attendedCount, recordCount, attendanceRate } =
    session;
  const isLive = session.state === "live";

  return (
    <Card
      variant={isLive ? "brand" : "subtle"}
      onPress={() =>
        navigation.navigate(isLive ? "LiveSession" : "SessionResults", {
          sessionId: session.id,
        })
      }
    >
      <Row>
        <View style={styles.texts}>
          <Text variant="strong">
            {formatDate(startedAt, "dateTime", timeZone)}
          </Text>
          <Text variant="caption">
            {joinDetails(
              t(`common:mode.${mode}`),
              !isLive && t("list.attended", { attendedCount, recordCount }),
            )}
          </Text>
        </View>
        {isLive ? (
          <Badge tone="success" icon={Radio} label={t("list.live")} />
        ) : (
          <Text variant="title">{formatPercent(attendanceRate)}</Text>
        )}
      </Row>
      {attendanceRate !== null && <ProgressBar value={attendanceRate} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
