import App from "@rostrum/instructor/App";
import { nativeServices } from "@rostrum/instructor/services/nativeServices";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createBrowserServices } from "./browserServices";
import { fakeBilling } from "./fakeBilling";

const devServices = {
  ...nativeServices,
  ...(Platform.OS === "web" && createBrowserServices()),
  billing: fakeBilling,
};

registerRootComponent(() => <App services={devServices} />);
