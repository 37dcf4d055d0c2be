import HomeTabs from "../HomeTabs";
import { accountScreens } from "./accountScreens";
import { checkInScreens } from "./checkInScreens";
import { classScreens } from "./classScreens";
import { runScreens } from "./runScreens";

/** The signed-in stack. Every screen after `Home` covers the tab bar. */
export const screens = {
  Home: HomeTabs,
  ...classScreens,
  ...checkInScreens,
  ...runScreens,
  ...accountScreens,
};
