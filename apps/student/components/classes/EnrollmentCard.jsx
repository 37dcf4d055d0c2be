import { useNavigation } from "@react-navigation/native";
import { Badge, Card, Row, Text } from "@rostrum/ui";
import Archive from "lucide-react-native/icons/archive";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import OpenRunsBadge from "../runs/OpenRunsBadge";
import AttendanceSummary from "./AttendanceSummary";
import LiveSessionCard from "./LiveSessionCard";

export default function EnrollmentCard({ enrollment }) {
  const { t } = useTranslation("classes");
  const navigation = useNavigation();
  const { classId, className, status, archived, liveSession } = enrollment;
  const openClass = () => navigation.navigate("Class", { classId });

  if (liveSession) {
    return <LiveSessionCard enrollment={enrollment} onOpenClass={openClass} />;
  }

  if (status === "pending") {
    return (
      <Card variant="subtle" onPress={openClass}>
        <Row isWrapping>
          <View style={styles.texts}>
            <Text variant="subtitle" numberOfLines={3}>
              {className}
            </Text>
            <Text variant="caption">{t("pending.caption")}</Text>
          </View>
          <Badge tone="warning" icon={Clock} label={t("pending.badge")} />
        </Row>
      </Card>
    );
  }

  return (
    <Card variant={archived ? "subtle" : "outlined"} onPress={openClass}>
      <AttendanceSummary title={className} enrollment={enrollment} />
      {archived ? (
        <Row>
          <Badge icon={Archive} label={t("archived")} />
        </Row>
      ) : (
        <OpenRunsBadge classId={classId} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, minWidth: "60%" },
});
