import { IconButton, Screen, SegmentedControl } from "@rostrum/ui";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import LibraryActivityList from "../../components/activities/LibraryActivityList";
import QuestionBank from "../../components/questions/QuestionBank";
import TabHeader from "../../components/TabHeader";

export default function LibraryScreen({ navigation, route }) {
  const { t } = useTranslation("questions");
  const section = route.params?.section ?? "questions";
  const showsQuestions = section === "questions";
  const SectionBody = showsQuestions ? QuestionBank : LibraryActivityList;

  const actions = showsQuestions ? (
    <>
      <IconButton
        icon={FileUp}
        label={t("import.title")}
        onPress={() => navigation.navigate("QuestionImport")}
      />
      <IconButton
        icon={Plus}
        label={t("add")}
        onPress={() => navigation.navigate("QuestionEditor")}
      />
    </>
  ) : (
    <IconButton
      icon={Plus}
      label={t("activities:add")}
      onPress={() => navigation.navigate("ActivityEditor")}
    />
  );

  return (
    <Screen
      header={<TabHeader title={t("app:tabs.library")} actions={actions} />}
    >
      <SectionBody
        header={
          <SegmentedControl
            label={t("app:tabs.library")}
            options={[
              { value: "questions", label: t("title") },
              { value: "activities", label: t("activities:title") },
            ]}
            value={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
        }
      />
    </Screen>
  );
}
