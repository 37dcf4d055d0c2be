import {
  PaletteContext,
  ProgressBar,
  Row,
  Text,
  TextButton,
  theme,
  Touchable,
} from "@rostrum/ui";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useCheckInCode } from "../../hooks/sessions/useCheckInCode";
import CodePlaceholder from "./CodePlaceholder";
import QrCard from "./QrCard";

// Reserves space for the counter in a short or wide window.
const MAX_QR_HEIGHT_RATIO = 0.6;

function formatFallbackCode(fallbackCode) {
  return `${fallbackCode.slice(0, 3)} ${fallbackCode.slice(3)}`;
}

/** The rotating QR and the fallback code. An online session shows its QR only while `isExpanded`. */
export default function CheckInCodes({ session, isExpanded, onToggle }) {
  const { t } = useTranslation("sessions");
  const { width, height } = useWindowDimensions();
  const { codeWindow, nowMs, hasFailed } = useCheckInCode(session.id);
  const hasQr = isExpanded || session.mode !== "online";
  const qrSize = Math.min(
    isExpanded ? width : width - 2 * theme.spacing.lg,
    height * MAX_QR_HEIGHT_RATIO,
  );

  function renderQr({ qrPayload, fallbackCode, startsAt, endsAt }) {
    return (
      <>
        <Touchable
          aria-label={t("live.qrCode")}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.qr}
        >
          <QrCard qrPayload={qrPayload} size={qrSize} />
        </Touchable>
        <ProgressBar
          height={5}
          value={Date.parse(endsAt) - nowMs}
          max={Date.parse(endsAt) - Date.parse(startsAt)}
        />
        {fallbackCode !== null && (
          <Row justify="space-between" isWrapping>
            <Text>{t("live.onlineCode")}</Text>
            <Text variant="code">{formatFallbackCode(fallbackCode)}</Text>
          </Row>
        )}
      </>
    );
  }

  function renderFallbackCode({ fallbackCode }) {
    return (
      <View style={styles.codeOnly}>
        <Text align="center">{t("live.typeCode")}</Text>
        <Text variant="code" allowFontScaling={false} style={styles.largeCode}>
          {formatFallbackCode(fallbackCode)}
        </Text>
        <TextButton icon={QrCode} label={t("live.showQr")} onPress={onToggle} />
      </View>
    );
  }

  function renderContent() {
    if (codeWindow && hasQr) return renderQr(codeWindow);
    if (codeWindow?.fallbackCode) return renderFallbackCode(codeWindow);
    return (
      <CodePlaceholder
        minHeight={hasQr ? qrSize : qrSize / 2}
        hasFailed={hasFailed}
      />
    );
  }

  return (
    <PaletteContext value="brand">
      <View style={styles.container}>{renderContent()}</View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.md,
  },
  qr: { alignSelf: "center" },
  codeOnly: {
    alignItems: "center",
    gap: theme.spacing.sm,
    paddingTop: theme.spacing.xl,
  },
  largeCode: { fontSize: 60, lineHeight: 72 },
});
