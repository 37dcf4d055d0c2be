import { Platform, StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const CENTER_DIAMETER = 74;
const CENTER_RISE = 24;

// iOS has no accessibility trait for role "tab", so VoiceOver would not announce a control.
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/**
 * The `tabBar` of a bottom tab navigator; each route's options give its `title` and `tabBarIcon` (a lucide icon).
 * `centerButton` is `{ label, accessibilityLabel?, icon, onPress }`. A route without `tabBarIcon` gets no tab.
 */
export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  centerButton,
}) {
  const routes = state.routes.filter(
    (route) => descriptors[route.key].options.tabBarIcon,
  );
  const centerIndex = Math.ceil(routes.length / 2);

  function renderTab(route) {
    const { title, tabBarIcon } = descriptors[route.key].options;
    const isSelected = route === state.routes[state.index];
    const color = isSelected ? "background" : "textOnBrandMuted";

    return (
      <Touchable
        key={route.key}
        role={TAB_ROLE}
        aria-label={title}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={title}
        onPress={() => navigation.navigate(route.name)}
        style={styles.tab}
      >
        <Icon icon={tabBarIcon} color={color} />
        <Text
          variant="small"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.label, isSelected && styles.selectedLabel]}
        >
          {title}
        </Text>
        <View
          style={[styles.indicator, isSelected && styles.selectedIndicator]}
        />
      </Touchable>
    );
  }

  return (
    <View style={styles.container}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {routes.slice(0, centerIndex).map(renderTab)}
        <View style={styles.centerGap} />
        {routes.slice(centerIndex).map(renderTab)}
      </View>
      <View style={styles.centerRing}>
        <Touchable
          aria-label={centerButton.accessibilityLabel ?? centerButton.label}
          accessibilityShowsLargeContentViewer
          accessibilityLargeContentTitle={centerButton.label}
          onPress={() => centerButton.onPress()}
          style={styles.centerButton}
        >
          <Icon icon={centerButton.icon} color="brand" size={28} />
          <Text variant="overline" color="brand" allowFontScaling={false}>
            {centerButton.label}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container includes the raised part of the button, so all of it receives touches.
  container: {
    marginTop: -CENTER_RISE,
    paddingTop: CENTER_RISE,
    pointerEvents: "box-none",
  },
  bar: {
    flexDirection: "row",
    paddingHorizontal: theme.spacing.xs,
    backgroundColor: theme.colors.brand,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.sm,
  },
  label: { fontSize: 11 },
  selectedLabel: { fontFamily: theme.fonts.bold },
  indicator: { width: 22, height: 3, borderRadius: theme.radius.round },
  selectedIndicator: { backgroundColor: theme.colors.accent },
  centerGap: { width: CENTER_DIAMETER - theme.spacing.xl },
  centerRing: {
    position: "absolute",
    top: 0,
    alignSelf: "center",
    width: CENTER_DIAMETER,
    height: CENTER_DIAMETER,
    padding: 5,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.brand,
  },
  centerButton: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.background,
  },
});
