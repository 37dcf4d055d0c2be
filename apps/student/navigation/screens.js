import { settingsScreens } from "@rostrum/account";
import CheckInResultScreen from "../screens/checkIn/CheckInResultScreen";
import CodeEntryScreen from "../screens/checkIn/CodeEntryScreen";
import ClassScreen from "../screens/classes/ClassScreen";
import JoinClassScreen from "../screens/classes/JoinClassScreen";
import RunReviewScreen from "../screens/runs/RunReviewScreen";
import RunScreen from "../screens/runs/RunScreen";
import HomeTabs from "./HomeTabs";

/** The signed-in stack. Every screen after `Home` covers the tab bar. */
export const screens = {
  Home: HomeTabs,
  JoinClass: JoinClassScreen,
  Class: ClassScreen,
  CodeEntry: CodeEntryScreen,
  CheckInResult: CheckInResultScreen,
  Run: RunScreen,
  RunReview: RunReviewScreen,
  ...settingsScreens,
};
