import { registerRootComponent } from "expo";
import App from "./App";
import { nativeServices } from "./services/nativeServices";

if (!nativeServices.serverUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set when the app is built.");
}

registerRootComponent(() => <App services={nativeServices} />);
