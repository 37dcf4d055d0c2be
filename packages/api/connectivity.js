import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { http } from "./http";

const PROBE_TIMEOUT_MS = 3000;

/** Both fields are null until they are known. */
async function isServerReachable({ isConnected, isInternetReachable }) {
  if (isConnected === false) return false;
  if (isInternetReachable !== false) return true;
  // On Android, false can be the system's internet check, which fails on a network that reaches only the server.
  const [result] = await Promise.allSettled([
    http.get("/health", { timeout: PROBE_TIMEOUT_MS }),
  ]);
  return result.status === "fulfilled";
}

/** Feeds react-query's online and focus state. "Online" means that `serverUrl` is reachable. */
export function monitorConnectivity(serverUrl) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/v1/health`,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 2000,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) => {
    let latestState;
    return NetInfo.addEventListener(async (state) => {
      latestState = state;
      const isOnline = await isServerReachable(state);
      if (state === latestState) setOnline(isOnline);
    });
  });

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

/** Calls `onChange` when the network or the app's foreground state changes. Returns the unsubscribe function. */
export function subscribeToNetworkChanges(onChange) {
  const removers = [
    NetInfo.addEventListener(onChange),
    focusManager.subscribe(onChange),
  ];
  return () => removers.forEach((removeListener) => removeListener());
}
