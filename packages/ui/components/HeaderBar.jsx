import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import { PaletteContext } from "../hooks/usePalette";
import Text from "./Text";

/** The navy bar of a screen. Tab screens use it directly; pushed screens use `StackHeader`. */
export default function HeaderBar({
  title,
  titleVariant = "title",
  subtitle,
  leading,
  actions,
}) {
  return (
    <PaletteContext value="brand">
      <View style={styles.bar}>
        {leading}
        <View
          style={[
            styles.texts,
            !leading && styles.textsWithoutLeading,
            !actions && styles.textsWithoutActions,
          ]}
        >
          <Text variant={titleVariant} role="heading" numberOfLines={1}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: theme.sizes.header,
    padding: theme.spacing.xs,
    backgroundColor: theme.colors.brand,
  },
  texts: { flex: 1, paddingHorizontal: theme.spacing.xs },
  textsWithoutActions: { paddingRight: theme.spacing.md },
  textsWithoutLeading: { paddingLeft: theme.spacing.md },
});
