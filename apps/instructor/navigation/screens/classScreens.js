import ArchivedClassesScreen from "../../screens/classes/ArchivedClassesScreen";
import ClassEditorScreen from "../../screens/classes/ClassEditorScreen";
import ClassScreen from "../../screens/classes/ClassScreen";
import DeletedClassesScreen from "../../screens/classes/DeletedClassesScreen";
import AccountMoveScreen from "../../screens/roster/AccountMoveScreen";
import PendingRequestsScreen from "../../screens/roster/PendingRequestsScreen";
import RemovedStudentsScreen from "../../screens/roster/RemovedStudentsScreen";
import RequestReviewScreen from "../../screens/roster/RequestReviewScreen";
import RosterImportScreen from "../../screens/roster/RosterImportScreen";
import StudentEditorScreen from "../../screens/roster/StudentEditorScreen";
import StudentScreen from "../../screens/roster/StudentScreen";
import AssistantJoinScreen from "../../screens/staff/AssistantJoinScreen";
import AssistantsScreen from "../../screens/staff/AssistantsScreen";

export const classScreens = {
  Class: ClassScreen,
  ClassEditor: ClassEditorScreen,
  ArchivedClasses: ArchivedClassesScreen,
  DeletedClasses: DeletedClassesScreen,
  RosterImport: RosterImportScreen,
  Student: StudentScreen,
  StudentEditor: StudentEditorScreen,
  AccountMove: AccountMoveScreen,
  RemovedStudents: RemovedStudentsScreen,
  PendingRequests: PendingRequestsScreen,
  RequestReview: RequestReviewScreen,
  Assistants: AssistantsScreen,
  AssistantJoin: AssistantJoinScreen,
};
