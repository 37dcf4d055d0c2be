import {
  AppRoot,
  initializeTranslations,
  RootNavigator,
} from "@rostrum/account";
import EnrollmentSync from "./components/classes/EnrollmentSync";
import RunNavigation from "./components/runs/RunNavigation";
import { locales } from "./locales";
import { screens } from "./navigation/screens";

initializeTranslations(locales);

export default function App({ services }) {
  return (
    <AppRoot services={services}>
      <RootNavigator screens={screens}>
        <EnrollmentSync />
        <RunNavigation />
      </RootNavigator>
    </AppRoot>
  );
}
