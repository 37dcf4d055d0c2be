import { settingsScreens } from "@rostrum/account";
import AccountScreen from "../../screens/account/AccountScreen";
import PlansScreen from "../../screens/account/PlansScreen";
import DisplaysScreen from "../../screens/display/DisplaysScreen";

export const accountScreens = {
  Account: AccountScreen,
  Plans: PlansScreen,
  Displays: DisplaysScreen,
  ...settingsScreens,
};
