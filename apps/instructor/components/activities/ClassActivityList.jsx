import { useNavigation } from "@react-navigation/native";
import { Button, EmptyState, QueryList } from "@rostrum/ui";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useClassActivities } from "../../hooks/library/useActivities";
import { canEditClass } from "../../utils/classes/canEditClass";
import ClassRuns from "../runs/ClassRuns";
import ActivityCard from "./ActivityCard";

/** The Activities body of the class screen, below `header`. */
export default function ClassActivityList({ classRecord, header }) {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const query = useClassActivities(classRecord.id);
  const canCreate = canEditClass(classRecord);
  const createAction = canCreate && {
    label: t("new"),
    icon: Plus,
    variant: "secondary",
    onPress: () =>
      navigation.navigate("ActivityEditor", { classId: classRecord.id }),
  };

  return (
    <QueryList
      query={query}
      items={query.data?.items}
      renderItem={({ item }) => <ActivityCard activity={item} />}
      header={
        <>
          {header}
          <ClassRuns classId={classRecord.id} />
        </>
      }
      footer={canCreate && <Button {...createAction} />}
      empty={
        <EmptyState
          icon={ClipboardList}
          title={t("empty.title")}
          message={canCreate ? t("empty.message") : t("empty.readOnlyMessage")}
          action={createAction}
        />
      }
    />
  );
}
