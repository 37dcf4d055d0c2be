import {
  clearPersistedQueries,
  monitorConnectivity,
  setErrorHandler,
  setServerUrl,
} from "@rostrum/api";
import { ErrorBoundary, fontAssets, OverlayHost, theme } from "@rostrum/ui";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { ServicesContext } from "../hooks/useServices";
import {
  expireCredentials,
  restoreCredentials,
  useAuthStore,
} from "../stores/authStore";
import AccountProviders from "./AccountProviders";

SplashScreen.preventAutoHideAsync();

/** The providers of both apps. The splash screen stays until the fonts and the stored credentials are loaded. */
export default function AppRoot({ services, children }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useAuthStore((state) => state.isRestored);
  const credentials = useAuthStore((state) => state.credentials);
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));

  // Configuring NetInfo removes its listeners, so it must precede the children's effects. They mount in the
  // same commit when Android recreates the activity.
  useLayoutEffect(() => {
    setServerUrl(services.serverUrl);
    monitorConnectivity(services.serverUrl);
    restoreCredentials(services.secureStorage);
    return setErrorHandler("invalid_token", () =>
      expireCredentials(services.secureStorage),
    );
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ServicesContext value={services}>
          {/* A cached response can be the cause of a crash, so a restart discards the cache. */}
          <ErrorBoundary
            onReset={() => clearPersistedQueries(credentials?.account.id)}
          >
            <OverlayHost>
              <AccountProviders
                key={credentials?.authToken}
                credentials={credentials}
              >
                {children}
              </AccountProviders>
            </OverlayHost>
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden", backgroundColor: theme.colors.brand },
});
