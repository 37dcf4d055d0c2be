import { Button, EmptyState, Screen, StackHeader } from "@rostrum/ui";
import xorBy from "lodash/xorBy";
import LibraryBig from "lucide-react-native/icons/library-big";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import QuestionCard from "../../components/questions/QuestionCard";
import QuestionList from "../../components/questions/QuestionList";
import QuestionUsage from "../../components/questions/QuestionUsage";
import { returnQuestions } from "../../hooks/library/useReturnedQuestions";

/** Picks bank questions for the activity editor below. `includedIds` are already in the activity. */
export default function QuestionPickerScreen({ navigation, route }) {
  const { t } = useTranslation("questions");
  const { includedIds } = route.params;
  const [selection, setSelection] = useState([]);

  function renderQuestion({ item }) {
    if (includedIds.includes(item.id)) {
      return <QuestionCard question={item} caption={t("picker.included")} />;
    }
    return (
      <QuestionCard
        question={item}
        isSelected={selection.some(({ id }) => id === item.id)}
        onPress={() => setSelection(xorBy(selection, [item], "id"))}
      >
        <QuestionUsage question={item} />
      </QuestionCard>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t("picker.title")} />}
      footer={
        selection.length > 0 && (
          <Button
            label={t("picker.add", { count: selection.length })}
            onPress={() => returnQuestions(navigation, selection)}
          />
        )
      }
    >
      <QuestionList
        renderItem={renderQuestion}
        empty={
          <EmptyState
            icon={LibraryBig}
            title={t("empty.title")}
            message={t("empty.message")}
            action={{
              label: t("new"),
              icon: Plus,
              onPress: () =>
                navigation.replace("QuestionEditor", { isForActivity: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
