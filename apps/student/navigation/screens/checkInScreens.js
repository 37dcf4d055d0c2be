import CheckInResultScreen from "../../screens/checkIn/CheckInResultScreen";
import CodeEntryScreen from "../../screens/checkIn/CodeEntryScreen";

export const checkInScreens = {
  CodeEntry: CodeEntryScreen,
  CheckInResult: CheckInResultScreen,
};
