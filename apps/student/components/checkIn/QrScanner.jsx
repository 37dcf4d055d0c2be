import { useNavigation } from "@react-navigation/native";
import { useServices } from "@rostrum/account";
import {
  Button,
  getErrorMessage,
  Notice,
  ScrollContent,
  Text,
  theme,
  useAnnouncement,
} from "@rostrum/ui";
import Keyboard from "lucide-react-native/icons/keyboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useScanHandler } from "../../hooks/checkIn/useScanHandler";
import Viewfinder from "./Viewfinder";
import ZoomControl from "./ZoomControl";

const CONTENT_WIDTH = 280;

/** Scanning continues while an error is shown, so the next valid code needs no tap. */
export default function QrScanner({ onResult, onCameraError }) {
  const { t } = useTranslation("checkIn");
  const navigation = useNavigation();
  const { ScannerView } = useServices().scanner;
  const { height } = useWindowDimensions();
  const [zoom, setZoom] = useState(0);
  const { handleScan, isSubmitting, error } = useScanHandler(onResult);
  const errorMessage = error && getErrorMessage(error);
  useAnnouncement(errorMessage);

  const joinAction = {
    label: t("scan.join"),
    onPress: () => navigation.navigate("JoinClass"),
  };

  return (
    <>
      <ScannerView zoom={zoom} onScan={handleScan} onError={onCameraError} />
      <ScrollContent>
        <View style={styles.messageArea}>
          {error ? (
            <Notice
              tone="danger"
              message={errorMessage}
              action={error.code === "not_in_class" ? joinAction : undefined}
            />
          ) : (
            <View style={styles.hint}>
              <Text variant="strong" align="center">
                {isSubmitting ? t("scan.submitting") : t("scan.hint")}
              </Text>
            </View>
          )}
        </View>
        <Viewfinder
          size={Math.min(CONTENT_WIDTH, height / 3)}
          isBusy={isSubmitting}
        />
        <View style={styles.controls}>
          <ZoomControl value={zoom} onChange={setZoom} />
          <Button
            icon={Keyboard}
            label={t("scan.typeCode")}
            onPress={() => navigation.navigate("CodeEntry")}
          />
        </View>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  messageArea: { flexGrow: 1, justifyContent: "flex-end", minHeight: 64 },
  hint: {
    alignSelf: "center",
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.chip,
    backgroundColor: theme.colors.camera,
  },
  controls: {
    flexGrow: 1,
    alignSelf: "center",
    gap: theme.spacing.xl,
    width: CONTENT_WIDTH,
  },
});
