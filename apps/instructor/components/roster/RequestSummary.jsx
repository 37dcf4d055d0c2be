import { Avatar, Badge, Notice, Row, Text } from "@rostrum/ui";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const TONES_BY_REASON = { roster_match: "success", no_match: "info" };

/** Shows who asked to join, and why they were not enrolled at once. */
export default function RequestSummary({ request }) {
  const { t } = useTranslation("roster");
  const { name, email, externalId, reason, matches, checkInCount } = request;
  const [match, otherMatch] = matches.map((student) =>
    t("requests.match", { name: student.name, externalId: student.externalId }),
  );

  return (
    <>
      <Row gap="md">
        <Avatar name={name} />
        <View style={styles.texts}>
          <Text variant="strong">{name}</Text>
          {externalId !== null && (
            <Text variant="caption">{t("student.id", { externalId })}</Text>
          )}
          <Text variant="caption">{email}</Text>
        </View>
      </Row>
      {checkInCount > 0 && (
        <Row>
          <Badge
            tone="success"
            icon={Check}
            label={t("requests.checkIns", { count: checkInCount })}
          />
        </Row>
      )}
      <Notice
        tone={TONES_BY_REASON[reason] ?? "warning"}
        message={t(`requests.reason.${reason}`, { match, otherMatch })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
