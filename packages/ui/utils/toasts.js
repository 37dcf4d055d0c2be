import { t } from "i18next";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { getErrorMessage } from "./getErrorMessage";

const VISIBILITY_MS = 3000;
const ERROR_VISIBILITY_MS = 7000;

/** @param {{ tone?: "success" | "info" | "danger", action?: { label: string, onPress: () => void } }} [options] */
export function showToast(message, { tone = "success", action } = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: "notice",
    text1: message,
    props: { tone, action },
    visibilityTime:
      tone === "danger" || action ? ERROR_VISIBILITY_MS : VISIBILITY_MS,
  });
}

export function hideToast() {
  Toast.hide();
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), { tone: "danger" });
}

export function showRetryToast(error, onRetry) {
  showToast(getErrorMessage(error), {
    tone: "danger",
    action: { label: t("common:retry"), onPress: onRetry },
  });
}
