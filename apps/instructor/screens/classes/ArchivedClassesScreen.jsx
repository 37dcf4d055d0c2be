import {
  EmptyState,
  ListGroup,
  ListRow,
  QueryList,
  Screen,
  StackHeader,
} from "@rostrum/ui";
import Archive from "lucide-react-native/icons/archive";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import ClassCard from "../../components/classes/ClassCard";
import { useArchivedClasses } from "../../hooks/classes/useClasses";

export default function ArchivedClassesScreen({ navigation }) {
  const { t } = useTranslation("classes");
  const query = useArchivedClasses();

  return (
    <Screen header={<StackHeader title={t("app:drawer.archivedClasses")} />}>
      <QueryList
        query={query}
        items={query.data?.items}
        renderItem={({ item }) => <ClassCard classRecord={item} />}
        header={
          <ListGroup>
            <ListRow
              icon={Trash}
              title={t("deleted.title")}
              onPress={() => navigation.navigate("DeletedClasses")}
            />
          </ListGroup>
        }
        empty={
          <EmptyState
            icon={Archive}
            title={t("archive.emptyTitle")}
            message={t("archive.emptyMessage")}
            action={{ label: t("common:goBack"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
