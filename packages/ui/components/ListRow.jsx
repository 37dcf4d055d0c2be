import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A row with `onPress` shows a chevron unless `trailing` is given; pass `null` for neither. */
export default function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  color,
  onPress,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const hasChevron = Boolean(onPress) && trailing === undefined;

  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <Text variant="strong" color={color} numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {hasChevron ? (
        <Icon icon={ChevronRight} color="muted" size={20} />
      ) : (
        trailing
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
    minHeight: 58,
    paddingVertical: theme.spacing.sm,
  },
  texts: { flex: 1 },
});
