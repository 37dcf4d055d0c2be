import HomeDrawer from "../HomeDrawer";
import { accountScreens } from "./accountScreens";
import { analyticsScreens } from "./analyticsScreens";
import { classScreens } from "./classScreens";
import { communityScreens } from "./communityScreens";
import { libraryScreens } from "./libraryScreens";
import { runScreens } from "./runScreens";
import { sessionScreens } from "./sessionScreens";

/** The signed-in stack. Every screen after `Home` covers the drawer and the tab bar. */
export const screens = {
  Home: HomeDrawer,
  ...classScreens,
  ...sessionScreens,
  ...libraryScreens,
  ...runScreens,
  ...analyticsScreens,
  ...communityScreens,
  ...accountScreens,
};
