import BrowserScannerView from "./BrowserScannerView";
import {
  getSimulatedPermission,
  setSimulatedPermission,
} from "./simulatedPermission";

async function requestPermission() {
  if (getSimulatedPermission() === "denied" && confirm("Allow the camera?")) {
    setSimulatedPermission("granted");
  }
  return getSimulatedPermission();
}

export const browserScanner = {
  ScannerView: BrowserScannerView,
  getPermission: async () => getSimulatedPermission(),
  requestPermission,
  openSettings: () => setSimulatedPermission("granted"),
};
