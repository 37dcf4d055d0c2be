import ActivityEditorScreen from "../../screens/activities/ActivityEditorScreen";
import ActivityScreen from "../../screens/activities/ActivityScreen";
import QuestionEditorScreen from "../../screens/questions/QuestionEditorScreen";
import QuestionPickerScreen from "../../screens/questions/QuestionPickerScreen";

export const libraryScreens = {
  QuestionEditor: QuestionEditorScreen,
  QuestionPicker: QuestionPickerScreen,
  Activity: ActivityScreen,
  ActivityEditor: ActivityEditorScreen,
};
