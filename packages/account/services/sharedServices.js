import { useKeepAwake } from "expo-keep-awake";
import { haptics } from "./haptics";
import { secureStorage } from "./secureStorage";

/** The native services that both apps use. */
export const sharedServices = {
  serverUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, ""),
  secureStorage,
  haptics,
  useKeepAwake,
};
