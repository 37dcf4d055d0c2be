import { PlaceholderScreen, StackHeader } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import ClassForm from "../../components/classes/ClassForm";
import ClassSettings from "../../components/classes/ClassSettings";
import { useClass } from "../../hooks/classes/useClasses";

export default function ClassEditorScreen({ route }) {
  const { t } = useTranslation("classes");
  const classId = route.params?.classId;
  const query = useClass(classId);

  if (!classId) return <ClassForm />;
  if (!query.data) {
    return (
      <PlaceholderScreen
        skeleton="form"
        header={<StackHeader title={t("editor.editTitle")} />}
        query={query}
      />
    );
  }
  return <ClassSettings classRecord={query.data} />;
}
