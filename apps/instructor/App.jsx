import {
  AppRoot,
  initializeTranslations,
  RootNavigator,
} from "@rostrum/account";
import EditQueueSync from "./components/attendance/EditQueueSync";
import UpgradePrompt from "./components/billing/UpgradePrompt";
import ClassSync from "./components/classes/ClassSync";
import DownloadCleanup from "./components/reports/DownloadCleanup";
import { locales } from "./locales";
import { screens } from "./navigation/screens";

initializeTranslations(locales);

export default function App({ services }) {
  return (
    <AppRoot services={services}>
      <RootNavigator screens={screens}>
        <ClassSync />
        <DownloadCleanup />
        <EditQueueSync />
        <UpgradePrompt />
      </RootNavigator>
    </AppRoot>
  );
}
