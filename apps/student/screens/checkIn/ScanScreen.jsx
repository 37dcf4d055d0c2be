import { useIsFocused } from "@react-navigation/native";
import {
  HeaderBar,
  Notice,
  Screen,
  ScrollContent,
  TextButton,
} from "@rostrum/ui";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import CodeForm from "../../components/checkIn/CodeForm";
import QrScanner from "../../components/checkIn/QrScanner";
import { useCameraPermission } from "../../hooks/checkIn/useCameraPermission";

export default function ScanScreen({ navigation }) {
  const { t } = useTranslation("checkIn");
  const isFocused = useIsFocused();
  const { permission, requestPermission, openSettings } = useCameraPermission();
  const [hasCameraError, setHasCameraError] = useState(false);

  const noticesByCameraState = {
    denied: {
      message: t("camera.denied"),
      label: t("camera.allow"),
      onPress: requestPermission,
    },
    blocked: {
      message: t("camera.denied"),
      label: t("camera.openSettings"),
      onPress: openSettings,
    },
    failed: {
      message: t("camera.failed"),
      label: t("camera.retry"),
      onPress: () => setHasCameraError(false),
    },
  };
  const cameraNotice =
    noticesByCameraState[
      permission === "granted" && hasCameraError ? "failed" : permission
    ];

  // Switching tabs first means that going back from the result does not scan the same code again.
  function handleResult(result) {
    navigation.jumpTo("Classes");
    navigation.navigate("CheckInResult", result);
  }

  return (
    <Screen
      header={<HeaderBar title={t("title")} />}
      background={cameraNotice ? "background" : "camera"}
      offlineMessage={t("common:liveNeedsConnection")}
    >
      {isFocused && cameraNotice && (
        <ScrollContent>
          <Notice icon={CameraOff} message={cameraNotice.message} />
          <CodeForm onResult={handleResult} />
          <TextButton
            label={cameraNotice.label}
            onPress={cameraNotice.onPress}
          />
        </ScrollContent>
      )}
      {isFocused && permission && !cameraNotice && (
        <QrScanner
          onResult={handleResult}
          onCameraError={() => setHasCameraError(true)}
        />
      )}
    </Screen>
  );
}
