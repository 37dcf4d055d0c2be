import { useNavigation } from "@react-navigation/native";
import { useServerTime } from "@rostrum/api";
import {
  Badge,
  Card,
  formatNumber,
  Icon,
  MS_PER_MINUTE,
  ProgressBar,
  Row,
  Text,
  TextButton,
  theme,
  Touchable,
} from "@rostrum/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export default function LiveClassCard({ classRecord }) {
  const { t } = useTranslation("classes");
  const navigation = useNavigation();
  const nowMs = useServerTime(MS_PER_MINUTE / 4);
  const { id, name, term, studentCount, pendingCount, liveSession } =
    classRecord;
  const { checkedInCount } = liveSession;
  const elapsedMinutes = Math.floor(
    (nowMs - Date.parse(liveSession.startedAt)) / MS_PER_MINUTE,
  );

  return (
    <Card variant="brand" style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate("LiveSession", { sessionId: liveSession.id })
        }
        style={styles.session}
      >
        <Row justify="space-between" isWrapping>
          <Badge
            tone="success"
            icon={Radio}
            label={
              elapsedMinutes > 0
                ? t("card.liveFor", { minutes: elapsedMinutes })
                : t("card.live")
            }
          />
          <Row gap="xs">
            <Text>{t("card.resume")}</Text>
            <Icon icon={ChevronRight} />
          </Row>
        </Row>
        <Row isWrapping>
          <Text variant="subtitle" numberOfLines={3} style={styles.name}>
            {name}
          </Text>
          <Text variant="title">
            {[checkedInCount, studentCount].map(formatNumber).join(" / ")}
          </Text>
        </Row>
        <ProgressBar value={checkedInCount} max={studentCount} />
      </Touchable>
      <Row>
        <Text variant="caption" numberOfLines={1} style={styles.fill}>
          {pendingCount > 0 ? t("card.waiting", { count: pendingCount }) : term}
        </Text>
        <TextButton
          label={t("card.openClass")}
          accessibilityLabel={t("card.openClassLabel", { name })}
          onPress={() => navigation.navigate("Class", { classId: id })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  session: { gap: theme.spacing.sm },
  name: { flex: 1, minWidth: "50%" },
  fill: { flex: 1 },
});
