import { Badge, joinDetails, Row, Text, theme } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const TONES_BY_GROUP = { duplicateRows: "warning", rejectedRows: "danger" };

/** A row of the file, or an enrolled student that the file omits. */
export default function PreviewRow({ group, row }) {
  const { t } = useTranslation("roster");
  const { lineNumber, externalId, name, email, text, reason } = row;
  const title = reason ? t("preview.line", { lineNumber }) : name;
  const details = reason
    ? joinDetails(text, externalId, reason === "invalid_email" ? email : name)
    : joinDetails(externalId, email !== externalId && email);

  return (
    <Row justify="space-between" isWrapping style={styles.row}>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {details !== "" && (
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        )}
      </View>
      {reason && (
        <Badge
          tone={TONES_BY_GROUP[group]}
          label={t(`preview.reason.${reason}`)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: theme.spacing.sm },
  texts: { flex: 1, minWidth: "40%" },
});
