import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { theme } from "../constants/theme";
import { formatNumber } from "../utils/format";
import ProgressBar from "./ProgressBar";
import Row from "./Row";
import Text from "./Text";

const PULSE_TIMING = { duration: 100 };

/** Shows "`count` / `total` `label`" over a progress bar, and pulses when `count` changes. */
export default function LiveCounter({ count, total, label, trailing }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const totalText = `/ ${formatNumber(total)} ${label}`;

  useEffect(() => {
    scale.set(
      withSequence(withTiming(1.12, PULSE_TIMING), withTiming(1, PULSE_TIMING)),
    );
  }, [count, scale]);

  return (
    <View style={styles.counter}>
      <Row>
        <Row
          accessible
          role="group"
          aria-label={`${formatNumber(count)} ${totalText}`}
          align="baseline"
          isWrapping
          style={styles.figures}
        >
          <Animated.View style={animatedStyle}>
            <Text variant="figure">{formatNumber(count)}</Text>
          </Animated.View>
          <Text variant="heading" color="muted">
            {totalText}
          </Text>
        </Row>
        {trailing}
      </Row>
      <ProgressBar value={count} max={total} />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { gap: theme.spacing.xs },
  figures: { flex: 1, rowGap: 0 },
});
