import App from "@rostrum/student/App";
import { nativeServices } from "@rostrum/student/services/nativeServices";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createSharedBrowserServices } from "../browser/sharedBrowserServices";
import { browserScanner } from "./browserScanner";

const devServices = {
  ...nativeServices,
  ...(Platform.OS === "web" && {
    ...createSharedBrowserServices(),
    scanner: browserScanner,
  }),
};

registerRootComponent(() => <App services={devServices} />);
