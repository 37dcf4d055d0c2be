import { Avatar, Badge, Card, Row, Text } from "@rostrum/ui";
import Timer from "lucide-react-native/icons/timer";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function StudentSummary({ student }) {
  const { t } = useTranslation("roster");
  const { name, externalId, email, username, status, timeMultiplier } = student;
  const isRemoved = status === "removed";
  const hasExtraTime = timeMultiplier > 1;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size="large" />
        <View style={styles.texts}>
          <Text variant="subtitle">{name}</Text>
          <Text variant="caption" selectable>
            {t("student.id", { externalId })}
          </Text>
          {email !== null && email !== externalId && (
            <Text variant="caption" selectable>
              {email}
            </Text>
          )}
          {username !== null && (
            <Text variant="caption" selectable>
              {t("student.username", { username })}
            </Text>
          )}
        </View>
      </Row>
      {(isRemoved || hasExtraTime) && (
        <Row isWrapping>
          {isRemoved && (
            <Badge tone="danger" icon={UserMinus} label={t("removed.badge")} />
          )}
          {hasExtraTime && (
            <Badge
              icon={Timer}
              label={t("extraTime.summary", { timeMultiplier })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
