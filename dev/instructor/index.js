import App from "@rostrum/instructor/App";
import { nativeServices } from "@rostrum/instructor/services/nativeServices";
import { registerRootComponent } from "expo";
import { createRef } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createBrowserServices } from "./browserServices";
import { createFakeBilling } from "./fakeBilling";
import FakeStoreMenu from "./FakeStoreMenu";

const storeMenuRef = createRef();

const devServices = {
  ...nativeServices,
  ...(Platform.OS === "web" && createBrowserServices()),
  billing: createFakeBilling({
    openStoreMenu: () => storeMenuRef.current.open(),
  }),
};

registerRootComponent(() => (
  <SafeAreaProvider>
    <App services={devServices} />
    <FakeStoreMenu ref={storeMenuRef} />
  </SafeAreaProvider>
));
