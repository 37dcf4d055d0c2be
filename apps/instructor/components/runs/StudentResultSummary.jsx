import {
  Card,
  formatScore,
  joinDetails,
  ListGroup,
  Row,
  SwitchRow,
  Text,
  theme,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSetExcusal } from "../../hooks/runs/useRunResults";
import { describeStudentResult } from "../../utils/runState";

export default function StudentResultSummary({ run, result, isReadOnly }) {
  const { t } = useTranslation("runs");
  const excusalMutation = useSetExcusal(run, result.studentId);

  return (
    <>
      <Card variant="brand">
        <Row gap="md">
          <View style={styles.texts}>
            <Text variant="subtitle">{result.name}</Text>
            <Text variant="caption">
              {joinDetails(result.externalId, describeStudentResult(result))}
            </Text>
          </View>
          {run.kind === "quiz" && (
            <Text variant="hero">{formatScore(result.score)}</Text>
          )}
        </Row>
      </Card>
      {!isReadOnly && (
        <ListGroup>
          <SwitchRow
            label={t(`excusal.label.${run.kind}`)}
            description={t("excusal.hint")}
            value={result.excused}
            isDisabled={excusalMutation.isPending}
            onChange={excusalMutation.mutate}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: theme.spacing.xs },
});
