import { theme } from "@rostrum/ui";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

const CORNERS_PATH =
  "M1 22V9a8 8 0 0 1 8-8h13M78 1h13a8 8 0 0 1 8 8v13M99 78v13a8 8 0 0 1-8 8H78M22 99H9a8 8 0 0 1-8-8V78";

export default function Viewfinder({ size, isBusy }) {
  return (
    <View aria-hidden style={styles.viewfinder}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={theme.colors.background}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      {isBusy && (
        <ActivityIndicator
          size="large"
          color={theme.colors.background}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { alignSelf: "center", marginVertical: theme.spacing.sm },
});
