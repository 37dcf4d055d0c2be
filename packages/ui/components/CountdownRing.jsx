import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { theme } from "../constants/theme";
import { MS_PER_SECOND } from "../constants/time";
import Text from "./Text";

const DIAMETER = 60;
const STROKE_WIDTH = 6;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const WARNING_SECONDS = 5;

const circleProps = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};

export default function CountdownRing({ remainingMs, durationMs }) {
  const { t } = useTranslation("common");
  const seconds = Math.ceil(remainingMs / MS_PER_SECOND);
  const colorName = seconds <= WARNING_SECONDS ? "danger" : "brand";

  return (
    <View
      accessible
      role="timer"
      aria-label={t("secondsLeft", { count: seconds })}
      style={styles.container}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
        <Circle {...circleProps} stroke={theme.colors.brandTint} />
        <Circle
          {...circleProps}
          stroke={theme.colors[colorName]}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={
            CIRCUMFERENCE * (1 - Math.min(1, remainingMs / durationMs))
          }
        />
      </Svg>
      <Text variant="heading" color={colorName} allowFontScaling={false}>
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
