import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import Card from "./Card";
import Icon from "./Icon";
import Text from "./Text";

const ICONS_BY_ROLE = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

/** A selectable card. `role` is "radio" or "checkbox". */
export default function OptionCard({
  title,
  titleVariant = "strong",
  description,
  leading,
  isSelected,
  isDisabled = false,
  role = "radio",
  onPress,
}) {
  const icons = ICONS_BY_ROLE[role];

  return (
    <Card
      variant={isSelected ? "brand" : "outlined"}
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.card}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant={titleVariant}>{title}</Text>
        {Boolean(description) && <Text variant="caption">{description}</Text>}
      </View>
      <Icon icon={isSelected ? icons.selected : icons.unselected} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: theme.spacing.md },
  texts: { flex: 1 },
});
