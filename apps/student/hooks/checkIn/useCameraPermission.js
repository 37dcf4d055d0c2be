import { useServices } from "@rostrum/account";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** `permission` is "granted", "denied" or "blocked", and `null` until the first request is answered. */
export function useCameraPermission() {
  const { scanner } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    // The system prompts only when it can, which includes an expired "Only this time" grant on Android.
    scanner.requestPermission().then(setPermission);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") scanner.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [scanner]);

  return {
    permission,
    requestPermission: () => scanner.requestPermission().then(setPermission),
    openSettings: scanner.openSettings,
  };
}
