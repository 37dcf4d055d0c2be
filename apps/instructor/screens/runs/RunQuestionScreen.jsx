import {
  hasQueryContent,
  QueryList,
  Screen,
  Section,
  StackHeader,
  Text,
} from "@rostrum/ui";
import { Distribution, QuestionHeading } from "@rostrum/ui/answers";
import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";
import { useTranslation } from "react-i18next";
import QuestionCorrections from "../../components/runs/QuestionCorrections";
import TextAnswerRow from "../../components/runs/TextAnswerRow";
import { useQuestionRounds } from "../../hooks/runs/useRunResults";
import {
  describeQuestionResult,
  describeRun,
  getLatestRounds,
} from "../../utils/runState";

const getAnswerKey = (textAnswer) => `text:${textAnswer.normalizedAnswer}`;

/** Returns the distinct text answers of all `rounds`, followed by the accepted answers that nobody gave. */
function mergeTextAnswers(rounds, normalizedKey) {
  const acceptedAnswers = (rounds[0]?.acceptedAnswers ?? []).map(
    (text, index) => ({
      text,
      normalizedAnswer: normalizedKey[index],
      count: 0,
      isCorrect: true,
    }),
  );
  const textAnswers = rounds.flatMap((round) => round.distribution.textAnswers);
  return Object.values(
    groupBy([...textAnswers, ...acceptedAnswers], getAnswerKey),
  ).map((group) => ({
    ...group[0],
    count: sumBy(group, "count"),
  }));
}

export default function RunQuestionScreen({ route }) {
  const { runId, questionIndex } = route.params;
  const { t } = useTranslation("runs");
  const query = useQuestionRounds(runId, questionIndex);
  const {
    run,
    isReadOnly,
    normalizedKey,
    items: rounds = [],
  } = hasQueryContent(query) ? query.data : {};
  const [question] = getLatestRounds(rounds);
  const textAnswers = mergeTextAnswers(rounds, normalizedKey);
  const canGrade =
    run?.kind === "quiz" &&
    !isReadOnly &&
    question.closedAt !== null &&
    question.type !== "rating";

  const listHeader = question && (
    <>
      <QuestionHeading question={question} questionCount={run.questionCount} />
      <Text variant="caption">{describeQuestionResult(question)}</Text>
      {textAnswers.length === 0 && <Distribution question={question} />}
      {canGrade && <QuestionCorrections run={run} question={question} />}
      {textAnswers.length > 0 && (
        <Section title={t("corrections.answers")}>
          {canGrade && (
            <Text variant="caption">{t("corrections.acceptHint")}</Text>
          )}
        </Section>
      )}
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={run?.title ?? t("results.title")}
          subtitle={run && describeRun(run)}
        />
      }
    >
      <QueryList
        query={query}
        items={textAnswers}
        keyExtractor={getAnswerKey}
        header={listHeader}
        renderItem={({ item }) => (
          <TextAnswerRow
            run={run}
            questionIndex={questionIndex}
            textAnswer={item}
            canGrade={canGrade}
          />
        )}
      />
    </Screen>
  );
}
