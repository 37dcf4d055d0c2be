import {
  BarsMotif,
  Button,
  formatDate,
  Row,
  Screen,
  ScrollContent,
  StatusBadge,
  Text,
  theme,
  useAnnouncement,
} from "@rostrum/ui";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import UserPen from "lucide-react-native/icons/user-pen";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

const EMBLEMS_BY_OUTCOME = {
  checked_in: { icon: Check, iconColor: "success" },
  already_checked_in: { icon: CheckCheck, iconColor: "success" },
  marked_by_instructor: { icon: UserPen, iconColor: "brand" },
  pending: { icon: Hourglass, iconColor: "warning" },
};

export default function CheckInResultScreen({ navigation, route }) {
  const { outcome, status, className, checkedInAt } = route.params;
  const { t } = useTranslation("checkIn");
  const isPending = outcome === "pending";
  const title = t(`result.${outcome}.title`);
  const message = t(`result.${outcome}.message`);
  useAnnouncement(
    [title, className, isPending ? message : t(`common:status.${status}`)].join(
      ". ",
    ),
  );

  return (
    <Screen
      background="brand"
      offlineMessage={null}
      footer={
        <Button
          label={t("common:done")}
          onPress={() => navigation.popTo("Home", { screen: "Classes" })}
        />
      }
    >
      <ScrollContent style={styles.content}>
        <Animated.View entering={ZoomIn.duration(250)}>
          <BarsMotif {...EMBLEMS_BY_OUTCOME[outcome]} />
        </Animated.View>
        <View style={styles.summary}>
          <Text
            variant={outcome === "checked_in" ? "hero" : "figure"}
            role="heading"
            align="center"
          >
            {title}
          </Text>
          <Text variant="prompt" align="center">
            {className}
          </Text>
          <Row justify="center" isWrapping>
            {!isPending && <StatusBadge status={status} />}
            {Boolean(checkedInAt) && (
              <Text>
                {t("result.time", { time: formatDate(checkedInAt, "time") })}
              </Text>
            )}
          </Row>
        </View>
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: theme.spacing.xxl },
  summary: { gap: theme.spacing.md },
  message: { paddingHorizontal: theme.spacing.xl },
});
