import { Camera } from "expo-camera";
import { Linking } from "react-native";
import ScannerView from "./ScannerView";

/** "denied" can be requested again; "blocked" changes only in the system settings. */
function toPermissionState({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "denied" : "blocked";
}

export const scanner = {
  ScannerView,
  getPermission: async () =>
    toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Camera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
};
