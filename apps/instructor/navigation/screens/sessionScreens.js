import AttendanceRecordScreen from "../../screens/attendance/AttendanceRecordScreen";
import LiveAttendanceScreen from "../../screens/attendance/LiveAttendanceScreen";
import RefusedEditsScreen from "../../screens/attendance/RefusedEditsScreen";
import DisplaysScreen from "../../screens/display/DisplaysScreen";
import LiveSessionScreen from "../../screens/sessions/LiveSessionScreen";
import PastSessionScreen from "../../screens/sessions/PastSessionScreen";
import SessionResultsScreen from "../../screens/sessions/SessionResultsScreen";
import SessionSettingsScreen from "../../screens/sessions/SessionSettingsScreen";
import SessionStartScreen from "../../screens/sessions/SessionStartScreen";

export const sessionScreens = {
  SessionStart: SessionStartScreen,
  LiveSession: LiveSessionScreen,
  SessionSettings: SessionSettingsScreen,
  SessionResults: SessionResultsScreen,
  PastSession: PastSessionScreen,
  LiveAttendance: LiveAttendanceScreen,
  AttendanceRecord: AttendanceRecordScreen,
  RefusedEdits: RefusedEditsScreen,
  Displays: DisplaysScreen,
};
