import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Feeds react-query's online and focus state. "Online" means that `serverUrl` is reachable. */
export function monitorConnectivity(serverUrl) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/v1/health`,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 2000,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    // Both fields are null until they are known.
    NetInfo.addEventListener((state) =>
      setOnline(
        state.isConnected !== false && state.isInternetReachable !== false,
      ),
    ),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (appState) => {
      setFocused(appState === "active");
      // iOS delivers no network events to an app in the background.
      if (appState === "active") refreshConnectivity();
    });
    return () => subscription.remove();
  });
}

export function refreshConnectivity() {
  NetInfo.refresh();
}
