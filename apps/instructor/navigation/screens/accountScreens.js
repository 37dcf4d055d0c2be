import { settingsScreens } from "@rostrum/account";
import AccountScreen from "../../screens/account/AccountScreen";
import PlansScreen from "../../screens/account/PlansScreen";

export const accountScreens = {
  Account: AccountScreen,
  Plans: PlansScreen,
  ...settingsScreens,
};
