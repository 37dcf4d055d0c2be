import { Button } from "@rostrum/ui";
import { ChoiceList } from "@rostrum/ui/answers";
import { useState } from "react";
import { useTranslation } from "react-i18next";

/** Picks the correct choices of `question`; `onSubmit` receives their indexes. */
export default function KeyForm({ question, onSubmit }) {
  const { t } = useTranslation("runs");
  const [correct, setCorrect] = useState(question.correct ?? []);

  return (
    <>
      <ChoiceList
        question={question}
        selectedIndexes={correct}
        onChange={setCorrect}
      />
      <Button
        label={t("corrections.saveKey")}
        isDisabled={correct.length === 0}
        onPress={() => onSubmit(correct)}
      />
    </>
  );
}
