import RunHistoryScreen from "../../screens/runs/RunHistoryScreen";
import RunLaunchScreen from "../../screens/runs/RunLaunchScreen";
import RunMonitorScreen from "../../screens/runs/RunMonitorScreen";
import RunQuestionScreen from "../../screens/runs/RunQuestionScreen";
import RunResultsScreen from "../../screens/runs/RunResultsScreen";
import RunStudentScreen from "../../screens/runs/RunStudentScreen";

export const runScreens = {
  RunLaunch: RunLaunchScreen,
  RunMonitor: RunMonitorScreen,
  RunResults: RunResultsScreen,
  RunQuestion: RunQuestionScreen,
  RunStudent: RunStudentScreen,
  RunHistory: RunHistoryScreen,
};
