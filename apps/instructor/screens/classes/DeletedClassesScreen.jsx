import {
  Badge,
  Button,
  ButtonRow,
  Card,
  EmptyState,
  formatDate,
  joinDetails,
  QueryList,
  Row,
  Screen,
  StackHeader,
  Text,
} from "@rostrum/ui";
import Cloud from "lucide-react-native/icons/cloud";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  usePurgeDeletedClass,
  useRestoreDeletedClass,
} from "../../hooks/classes/useClassActions";
import { useDeletedClasses } from "../../hooks/classes/useClasses";

export default function DeletedClassesScreen({ navigation }) {
  const { t } = useTranslation("classes");
  const query = useDeletedClasses();
  const restoreMutation = useRestoreDeletedClass();
  const purgeMutation = usePurgeDeletedClass();

  function renderClass({ item }) {
    const { id, name, term, studentCount, sessionCount, restorableUntil } =
      item;
    return (
      <Card variant="subtle">
        <View>
          <Text variant="subtitle">{name}</Text>
          <Text variant="caption">
            {joinDetails(
              term,
              t("common:studentCount", { count: studentCount }),
              t("deleted.sessionCount", { count: sessionCount }),
            )}
          </Text>
        </View>
        <Row>
          <Badge
            icon={Cloud}
            label={t("deleted.restorableUntil", {
              date: formatDate(restorableUntil, "date"),
            })}
          />
        </Row>
        <ButtonRow>
          <Button
            variant="danger"
            label={t("purge.action")}
            accessibilityLabel={t("purge.label", { name })}
            isLoading={
              purgeMutation.isPending && purgeMutation.variables.id === id
            }
            onPress={() => purgeMutation.runAction(item)}
          />
          <Button
            label={t("deleted.restore")}
            accessibilityLabel={t("deleted.restoreLabel", { name })}
            isLoading={
              restoreMutation.isPending && restoreMutation.variables.id === id
            }
            onPress={() => restoreMutation.runAction(item)}
          />
        </ButtonRow>
      </Card>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t("deleted.title")}
          subtitle={t("deleted.subtitle")}
        />
      }
    >
      <QueryList
        query={query}
        items={query.data?.items}
        renderItem={renderClass}
        empty={
          <EmptyState
            icon={Cloud}
            title={t("deleted.emptyTitle")}
            message={t("deleted.emptyMessage")}
            action={{ label: t("common:goBack"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
