import { Card, joinDetails, Notice, Section, Text } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import AnswerPreview from "../questions/AnswerPreview";
import QuestionCard from "../questions/QuestionCard";
import ActivityRuns from "../runs/ActivityRuns";
import ActivityHeading from "./ActivityHeading";
import ActivitySharing from "./ActivitySharing";

// A poll ignores the keys of its questions.
const NO_KEY = { correct: null, acceptedAnswers: null };

/** `isListed` is true when the students of the activity's class can see it. */
export default function ActivityOverview({ activity, isListed }) {
  const { t } = useTranslation("activities");
  const isPoll = activity.kind === "poll";

  return (
    <>
      <Card>
        <ActivityHeading activity={activity} />
        <Text variant="prompt">{activity.title}</Text>
        <Text variant="caption">
          {joinDetails(
            t("secondsEach", { count: activity.secondsPerQuestion }),
            activity.checkedInOnly && t("checkedInOnly"),
          )}
        </Text>
      </Card>
      {activity.classArchived && <Notice message={t("classArchived")} />}
      {isListed && <ActivityRuns activity={activity} />}
      <ActivitySharing activity={activity} isListed={isListed} />
      <Section title={t("questions:title")}>
        {activity.questions.length === 0 && (
          <Text color="muted">{t("noQuestions")}</Text>
        )}
        {activity.questions.map((question, index) => (
          <QuestionCard
            key={question.id}
            question={question}
            caption={t("questions:number", { number: index + 1 })}
          >
            <AnswerPreview
              question={isPoll ? { ...question, ...NO_KEY } : question}
            />
          </QuestionCard>
        ))}
      </Section>
    </>
  );
}
