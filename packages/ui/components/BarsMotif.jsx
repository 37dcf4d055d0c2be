import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import { usePalette } from "../hooks/usePalette";
import BrandMark from "./BrandMark";
import Icon from "./Icon";

const EMBLEM_DIAMETER = 130;
const BAR_HEIGHT = 34;
const BAR_STEP = 24;

/** The three stepped bars behind a round emblem. It extends over the screen's padding to both edges. */
export default function BarsMotif({ icon = BrandMark, iconColor = "brand" }) {
  const palette = usePalette();

  return (
    <View aria-hidden style={styles.motif}>
      <View style={[styles.bar, styles.topBar]} />
      <View style={[styles.bar, styles.bottomBar]} />
      <View
        style={[
          styles.bar,
          styles.middleBar,
          { backgroundColor: palette.primary },
        ]}
      />
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <Icon icon={icon} color={iconColor} size={56} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  motif: {
    alignSelf: "stretch",
    alignItems: "center",
    marginHorizontal: -theme.spacing.lg,
  },
  bar: {
    position: "absolute",
    width: "78%",
    height: BAR_HEIGHT,
    backgroundColor: theme.colors.accent,
  },
  topBar: { top: BAR_STEP, left: 0 },
  middleBar: { top: 2 * BAR_STEP, left: "11%" },
  bottomBar: { top: 3 * BAR_STEP, right: 0 },
  outerRing: {
    width: EMBLEM_DIAMETER,
    height: EMBLEM_DIAMETER,
    padding: theme.spacing.xs,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.background,
  },
  innerRing: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 8,
    borderColor: theme.colors.brand,
    borderRadius: theme.radius.round,
  },
});
