import {
  Button,
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  TextButton,
} from "@rostrum/ui";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import ClassCard from "../../components/classes/ClassCard";
import LiveClassCard from "../../components/classes/LiveClassCard";
import TabHeader from "../../components/TabHeader";
import { useClasses } from "../../hooks/classes/useClasses";

// Beyond this count, the button below the list is off screen.
const MAX_VISIBLE_CLASS_COUNT = 4;

function renderClass({ item }) {
  return item.liveSession ? (
    <LiveClassCard classRecord={item} />
  ) : (
    <ClassCard classRecord={item} />
  );
}

export default function ClassesScreen({ navigation }) {
  const { t } = useTranslation("classes");
  const query = useClasses();
  const newClassAction = {
    label: t("newClass"),
    icon: Plus,
    onPress: () => navigation.navigate("ClassEditor"),
  };
  const joinButton = (
    <TextButton
      label={t("staff:join.title")}
      onPress={() => navigation.navigate("AssistantJoin")}
    />
  );

  const headerButton = query.data?.items.length > MAX_VISIBLE_CLASS_COUNT && (
    <IconButton {...newClassAction} />
  );

  return (
    <Screen
      header={
        <TabHeader title={t("app:tabs.classes")} actions={headerButton} />
      }
    >
      <QueryList
        query={query}
        items={query.data?.items}
        renderItem={renderClass}
        empty={
          <EmptyState
            icon={GraduationCap}
            title={t("empty.title")}
            message={t("empty.message")}
            action={newClassAction}
          >
            {joinButton}
          </EmptyState>
        }
        footer={
          <>
            <Button variant="secondary" {...newClassAction} />
            {joinButton}
          </>
        }
      />
    </Screen>
  );
}
