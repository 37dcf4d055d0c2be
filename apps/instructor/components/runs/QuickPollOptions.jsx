import { Card, Icon, Row, Text, theme } from "@rostrum/ui";
import ListChecks from "lucide-react-native/icons/list-checks";
import Star from "lucide-react-native/icons/star";
import ToggleLeft from "lucide-react-native/icons/toggle-left";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const ICONS_BY_TYPE = {
  single: ListChecks,
  true_false: ToggleLeft,
  rating: Star,
};

export default function QuickPollOptions({ onSelect }) {
  const { t } = useTranslation("runs");

  return (
    <Row align="stretch">
      {Object.entries(ICONS_BY_TYPE).map(([type, icon]) => (
        <Card key={type} onPress={() => onSelect(type)} style={styles.option}>
          <Icon icon={icon} />
          <Text variant="label" align="center">
            {t(`launch.quickPollType.${type}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: "center",
    paddingHorizontal: theme.spacing.xs,
  },
});
