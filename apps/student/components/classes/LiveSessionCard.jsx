import { useNavigation } from "@react-navigation/native";
import { useServerTime } from "@rostrum/api";
import {
  Badge,
  Button,
  Card,
  formatDate,
  Icon,
  Row,
  StatusBadge,
  Text,
  theme,
  Touchable,
} from "@rostrum/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import Keyboard from "lucide-react-native/icons/keyboard";
import Radio from "lucide-react-native/icons/radio";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import OpenRunsBadge from "../runs/OpenRunsBadge";

const CLOCK_INTERVAL_MS = 10_000;

/** With `onOpenClass`, the card names the class and links to it. */
export default function LiveSessionCard({ enrollment, onOpenClass }) {
  const { t } = useTranslation("classes");
  const navigation = useNavigation();
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  const { mode, lateAt, status, hasPendingCheckIn } = enrollment.liveSession;
  const isPending = enrollment.status === "pending";

  function getMessage() {
    if (hasPendingCheckIn) return t("live.pendingCheckIn");
    if (status === "present" || status === "late") return t("live.checkedIn");
    if (status) return t("live.marked");
    return nowMs > Date.parse(lateAt)
      ? t("live.late")
      : t("live.onTime", { time: formatDate(lateAt, "time") });
  }

  function openCheckIn() {
    if (mode === "online") navigation.navigate("CodeEntry");
    else navigation.navigate("Home", { screen: "Scan" }, { pop: true });
  }

  return (
    <Card variant="brand">
      <Row isWrapping>
        <Badge tone="success" icon={Radio} label={t("live.badge")} />
        {status && <StatusBadge status={status} />}
        {isPending && (
          <Badge tone="warning" icon={Clock} label={t("pending.badge")} />
        )}
      </Row>
      {onOpenClass ? (
        <Touchable onPress={onOpenClass} style={styles.classLink}>
          <View style={styles.texts}>
            <Text variant="subtitle" numberOfLines={3}>
              {enrollment.className}
            </Text>
            <Text>{getMessage()}</Text>
          </View>
          <Icon icon={ChevronRight} />
        </Touchable>
      ) : (
        <Text>{getMessage()}</Text>
      )}
      {onOpenClass && !isPending && (
        <OpenRunsBadge classId={enrollment.classId} />
      )}
      {!status && !hasPendingCheckIn && (
        <Button
          icon={mode === "online" ? Keyboard : ScanLine}
          label={t("live.checkIn")}
          onPress={openCheckIn}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  classLink: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.sm,
  },
  texts: { flex: 1 },
});
