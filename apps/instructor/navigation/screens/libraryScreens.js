import ActivityEditorScreen from "../../screens/activities/ActivityEditorScreen";
import ActivityScreen from "../../screens/activities/ActivityScreen";
import QuestionEditorScreen from "../../screens/questions/QuestionEditorScreen";
import QuestionImportScreen from "../../screens/questions/QuestionImportScreen";
import QuestionPickerScreen from "../../screens/questions/QuestionPickerScreen";

export const libraryScreens = {
  QuestionEditor: QuestionEditorScreen,
  QuestionImport: QuestionImportScreen,
  QuestionPicker: QuestionPickerScreen,
  Activity: ActivityScreen,
  ActivityEditor: ActivityEditorScreen,
};
