import ClassScreen from "../../screens/classes/ClassScreen";
import JoinClassScreen from "../../screens/classes/JoinClassScreen";

export const classScreens = { JoinClass: JoinClassScreen, Class: ClassScreen };
