export { default as AppRoot } from "./components/AppRoot";
export { useServices } from "./hooks/useServices";
export { useSignedInAccount } from "./hooks/useSignedInAccount";
export { useSignOut } from "./hooks/useSignOut";
export { default as RootNavigator } from "./navigation/RootNavigator";
export { sharedServices } from "./services/sharedServices";
export { initializeTranslations } from "./utils/initializeTranslations";
