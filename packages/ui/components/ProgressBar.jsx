import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { theme } from "../constants/theme";
import { useColor } from "../hooks/usePalette";

/** Decorative: show `value` and `max` as text next to it. `color` is a color name. */
export default function ProgressBar({
  value,
  max = 100,
  color = "progress",
  height = 8,
}) {
  const trackColor = useColor("track");
  const fillColor = useColor(color);
  const percent = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  const animatedStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%`) }),
    [percent],
  );

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View
        style={[{ height, backgroundColor: fillColor }, animatedStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: "hidden", borderRadius: theme.radius.card },
});
