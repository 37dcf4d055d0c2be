import {
  ListGroup,
  ListRow,
  Section,
  Sheet,
  showToast,
  SwitchRow,
} from "@rostrum/ui";
import { formatKey } from "@rostrum/ui/answers";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useCorrectQuestion } from "../../hooks/runs/useRunResults";
import KeyForm from "./KeyForm";

export default function QuestionCorrections({ run, question }) {
  const { t } = useTranslation("runs");
  const sheetRef = useRef(null);
  const correctionMutation = useCorrectQuestion(run, question.questionIndex);

  function saveCorrection(changes) {
    correctionMutation.mutate(changes, {
      onSuccess: () => showToast(t("corrections.saved")),
    });
  }

  async function handleSubmitKey(correct) {
    await sheetRef.current.close();
    saveCorrection({ correct });
  }

  return (
    <Section title={t("corrections.title")}>
      <ListGroup>
        <ListRow
          title={t("corrections.key")}
          subtitle={formatKey(question) ?? t("corrections.noKey")}
          onPress={
            question.choices.length > 0
              ? () => sheetRef.current.open()
              : undefined
          }
        />
        <SwitchRow
          label={t("corrections.void")}
          description={t("corrections.voidHint")}
          value={question.voided}
          isDisabled={correctionMutation.isPending}
          onChange={(voided) => saveCorrection({ voided })}
        />
      </ListGroup>
      <Sheet
        ref={sheetRef}
        title={t("corrections.key")}
        message={t("corrections.keyHint")}
      >
        <KeyForm question={question} onSubmit={handleSubmitKey} />
      </Sheet>
    </Section>
  );
}
