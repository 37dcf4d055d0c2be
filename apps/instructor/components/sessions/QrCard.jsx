import { theme } from "@rostrum/ui";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { plainRenderer, QrCodeSvg } from "react-native-qr-svg";

// A payload takes at least 33 modules, and the library draws no quiet zone, which needs 4 modules on each side.
const CODE_TO_CARD_RATIO = 33 / (33 + 2 * 4);

// Gaps between modules make the code harder to decode.
const renderer = { ...plainRenderer, options: { padding: 0 } };

function QrCard({ qrPayload, size }) {
  return (
    <View aria-hidden style={[styles.card, { width: size, height: size }]}>
      <QrCodeSvg
        value={qrPayload}
        frameSize={Math.floor(size * CODE_TO_CARD_RATIO)}
        errorCorrectionLevel="M"
        renderer={renderer}
        dotColor={theme.colors.qrModule}
        backgroundColor={theme.colors.qrBackground}
      />
    </View>
  );
}

export default memo(QrCard);

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors.qrBackground,
  },
});
