import { useNavigation } from "@react-navigation/native";
import { Button, EmptyState, MenuSheet, TextButton } from "@rostrum/ui";
import Copy from "lucide-react-native/icons/copy";
import LibraryBig from "lucide-react-native/icons/library-big";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useQuestionActions } from "../../hooks/library/useQuestionActions";
import QuestionCard from "./QuestionCard";
import QuestionList from "./QuestionList";
import QuestionUsage from "./QuestionUsage";

export default function QuestionBank({ header }) {
  const { t } = useTranslation("questions");
  const navigation = useNavigation();
  const menuRef = useRef(null);
  const [menuQuestion, setMenuQuestion] = useState(null);
  const { duplicateQuestion, confirmDeletion } = useQuestionActions();

  function openEditor(questionId) {
    navigation.navigate("QuestionEditor", { questionId });
  }

  function openMenu(question) {
    setMenuQuestion(question);
    menuRef.current.open();
  }

  const createAction = { label: t("new"), icon: Plus, onPress: openEditor };

  return (
    <>
      <QuestionList
        header={header}
        renderItem={({ item }) => (
          <QuestionCard
            question={item}
            onPress={() => openEditor(item.id)}
            onOpenMenu={() => openMenu(item)}
          >
            <QuestionUsage question={item} />
          </QuestionCard>
        )}
        footer={<Button variant="secondary" {...createAction} />}
        empty={
          <EmptyState
            icon={LibraryBig}
            title={t("empty.title")}
            message={t("empty.message")}
            action={createAction}
          >
            <TextButton
              label={t("empty.import")}
              onPress={() => navigation.navigate("QuestionImport")}
            />
          </EmptyState>
        }
      />
      <MenuSheet
        ref={menuRef}
        title={menuQuestion?.prompt}
        titleVariant="subtitle"
        items={[
          {
            label: t("common:edit"),
            icon: Pencil,
            onPress: () => openEditor(menuQuestion.id),
          },
          {
            label: t("duplicate"),
            icon: Copy,
            onPress: () => duplicateQuestion(menuQuestion.id),
          },
          {
            label: t("common:delete"),
            icon: Trash,
            isDestructive: true,
            onPress: () => confirmDeletion(menuQuestion.id),
          },
        ]}
      />
    </>
  );
}
