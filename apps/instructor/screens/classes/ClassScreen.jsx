import {
  hasQueryContent,
  joinDetails,
  PlaceholderScreen,
  Screen,
  StackHeader,
  useRefetchOnFocus,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import ClassContent from "../../components/classes/ClassContent";
import ClassFooter from "../../components/classes/ClassFooter";
import ClassHeaderActions from "../../components/classes/ClassHeaderActions";
import { useClass } from "../../hooks/classes/useClasses";

export default function ClassScreen({ route }) {
  const { t } = useTranslation("classes");
  const query = useClass(route.params.classId);
  useRefetchOnFocus(query);
  if (!hasQueryContent(query)) {
    return (
      <PlaceholderScreen
        header={<StackHeader title={t("class")} />}
        query={query}
      />
    );
  }

  const classRecord = query.data;
  const hasMainAction = !classRecord.archived || classRecord.role === "owner";
  return (
    <Screen
      header={
        <StackHeader
          title={classRecord.name}
          subtitle={joinDetails(
            classRecord.term,
            t(`common:mode.${classRecord.defaultMode}`),
          )}
          actions={<ClassHeaderActions classRecord={classRecord} />}
        />
      }
      offlineMessage={
        classRecord.archived ? undefined : t("common:liveNeedsConnection")
      }
      footer={hasMainAction && <ClassFooter classRecord={classRecord} />}
    >
      <ClassContent classRecord={classRecord} />
    </Screen>
  );
}
