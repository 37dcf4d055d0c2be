import {
  Card,
  formatNumber,
  ListGroup,
  OptionCard,
  Section,
  StatRow,
  SwitchRow,
  Text,
  theme,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const LAYOUTS = [
  "spreadsheet",
  "canvas",
  "moodle",
  "blackboard",
  "brightspace",
];

/** `options` is `{ layout, missedQuiz }`. */
export default function GradebookOptions({ summary, options, onChange }) {
  const { t } = useTranslation("reports");

  return (
    <>
      <Card>
        <StatRow
          stats={[
            {
              label: t("gradebook.students"),
              value: formatNumber(summary.studentCount),
            },
            {
              label: t("gradebook.sessions"),
              value: formatNumber(summary.sessionCount),
            },
            {
              label: t("gradebook.quizzes"),
              value: formatNumber(summary.quizCount),
            },
          ]}
        />
        <Text variant="caption">{t("gradebook.contents")}</Text>
      </Card>
      <ListGroup>
        <SwitchRow
          label={t("gradebook.zeroMissedQuizzes")}
          description={t("gradebook.zeroMissedQuizzesHint")}
          value={options.missedQuiz === "zero"}
          onChange={(isEnabled) =>
            onChange({ ...options, missedQuiz: isEnabled ? "zero" : "blank" })
          }
        />
      </ListGroup>
      <Section title={t("gradebook.layoutTitle")}>
        <View
          role="radiogroup"
          aria-label={t("gradebook.layoutTitle")}
          style={styles.layouts}
        >
          {LAYOUTS.map((layout) => (
            <OptionCard
              key={layout}
              title={t(`gradebook.layouts.${layout}`)}
              description={t(`gradebook.layoutDescriptions.${layout}`)}
              isSelected={layout === options.layout}
              onPress={() => onChange({ ...options, layout })}
            />
          ))}
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  layouts: { gap: theme.spacing.sm },
});
