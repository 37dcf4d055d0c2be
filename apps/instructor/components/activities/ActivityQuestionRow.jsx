import { Card, IconButton, Row, Text, theme } from "@rostrum/ui";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export default function ActivityQuestionRow({
  question,
  index,
  isLast,
  onMove,
  onEdit,
  onRemove,
}) {
  const { t } = useTranslation("activities");
  const number = index + 1;

  return (
    <Card variant="subtle" style={styles.card}>
      <Text variant="strong" numberOfLines={3}>
        {t("editor.numberedPrompt", { number, prompt: question.prompt })}
      </Text>
      <Row style={styles.actions}>
        <Text variant="caption" style={styles.type}>
          {t(`common:questionType.${question.type}`)}
        </Text>
        <IconButton
          icon={ArrowUp}
          label={t("editor.moveUp", { number })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t("editor.moveDown", { number })}
          isDisabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={Pencil}
          label={t("editor.editQuestion", { number })}
          onPress={onEdit}
        />
        <IconButton
          icon={X}
          color="muted"
          label={t("editor.removeQuestion", { number })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: theme.spacing.xs },
  actions: { gap: 0, marginRight: -theme.spacing.md },
  type: { flex: 1 },
});
