import {
  hasQueryContent,
  Notice,
  QueryList,
  Screen,
  StackHeader,
} from "@rostrum/ui";
import { Distribution, ResponseCard } from "@rostrum/ui/answers";
import EyeOff from "lucide-react-native/icons/eye-off";
import VenetianMask from "lucide-react-native/icons/venetian-mask";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import ScoreCard from "../../components/runs/ScoreCard";
import { useRunReview } from "../../hooks/runs/useRun";

const getQuestionId = (item) => item.question.id;

function ReviewCard({ question, response }) {
  const { t } = useTranslation("answers");

  return (
    <ResponseCard
      question={question}
      response={response}
      answerLabel={t("ownAnswer")}
    >
      {question.revealedAt !== null && <Distribution question={question} />}
    </ResponseCard>
  );
}

export default function RunReviewScreen({ route }) {
  const { t } = useTranslation("runs");
  const query = useRunReview(route.params.runId);
  const review = hasQueryContent(query) ? query.data : undefined;
  const run = review?.run;
  const hasHiddenKey =
    run?.kind === "quiz" &&
    review.items.some((item) => item.question.revealedAt === null);

  const listHeader = review && (
    <>
      <ScoreCard review={review} />
      {hasHiddenKey && (
        <Notice icon={EyeOff} message={t("review.unrevealed")} />
      )}
      {run.anonymous && <Notice icon={VenetianMask} message={t("anonymous")} />}
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          backIcon={X}
          title={run?.title ?? t("title")}
          subtitle={run?.className}
        />
      }
    >
      <QueryList
        query={query}
        items={review?.items}
        keyExtractor={getQuestionId}
        header={listHeader}
        renderItem={({ item }) => <ReviewCard {...item} />}
      />
    </Screen>
  );
}
