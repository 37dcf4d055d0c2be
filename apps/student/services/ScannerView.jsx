import { CameraView } from "expo-camera";
import { Platform, StyleSheet } from "react-native";

// iOS raises the device's maximum zoom factor, which can exceed 100, to this power; Android multiplies by it.
const MAX_CAMERA_ZOOM = Platform.OS === "ios" ? 0.5 : 1;

const scannerSettings = { barcodeTypes: ["qr"] };

/** Fills its parent with the camera preview. `zoom` is from 0 to 1. `onScan(text)` repeats while a code is in view. */
export default function ScannerView({ zoom, onScan, onError }) {
  return (
    <CameraView
      facing="back"
      zoom={zoom * MAX_CAMERA_ZOOM}
      barcodeScannerSettings={scannerSettings}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
