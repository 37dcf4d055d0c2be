import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { theme } from "../constants/theme";
import ListRow from "./ListRow";

const THUMB_DIAMETER = 22;
const THUMB_TRAVEL = 20;

/** A row that toggles `value` when any part of it is pressed. */
export default function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled = false,
}) {
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
      ],
    }),
    [value],
  );

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      title={label}
      subtitle={description}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            isDisabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * theme.spacing.xs,
    padding: theme.spacing.xs,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.switchTrack,
  },
  checkedTrack: { backgroundColor: theme.colors.brand },
  disabled: { opacity: theme.opacity.disabled },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.surface,
  },
});
