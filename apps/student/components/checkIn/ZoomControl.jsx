import Slider from "@react-native-community/slider";
import { IconButton, Row, theme } from "@rostrum/ui";
import clamp from "lodash/clamp";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const BUTTON_STEP = 0.25;

/** `value` is from 0 to 1. */
export default function ZoomControl({ value, onChange }) {
  const { t } = useTranslation("checkIn");
  const changeZoom = (delta) => onChange(clamp(value + delta, 0, 1));

  return (
    <Row gap="xs" style={styles.control}>
      <IconButton
        icon={ZoomOut}
        label={t("scan.zoomOut")}
        onPress={() => changeZoom(-BUTTON_STEP)}
      />
      <Slider
        accessibilityLabel={t("scan.zoom")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * value)}
        value={value}
        onValueChange={onChange}
        minimumTrackTintColor={theme.colors.accent}
        maximumTrackTintColor={theme.colors.textMuted}
        thumbTintColor={theme.colors.background}
        style={styles.slider}
      />
      <IconButton
        icon={ZoomIn}
        label={t("scan.zoomIn")}
        onPress={() => changeZoom(BUTTON_STEP)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  control: {
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.backdropTranslucent,
  },
  slider: { flex: 1, height: theme.sizes.touchTarget },
});
