import AbsentStudentsScreen from "../../screens/analytics/AbsentStudentsScreen";
import InsightsScreen from "../../screens/analytics/InsightsScreen";
import SegmentStudentsScreen from "../../screens/analytics/SegmentStudentsScreen";
import StudentAnalyticsScreen from "../../screens/analytics/StudentAnalyticsScreen";
import GradebookExportScreen from "../../screens/reports/GradebookExportScreen";
import ReportsScreen from "../../screens/reports/ReportsScreen";

export const analyticsScreens = {
  AbsentStudents: AbsentStudentsScreen,
  GradebookExport: GradebookExportScreen,
  Insights: InsightsScreen,
  Reports: ReportsScreen,
  SegmentStudents: SegmentStudentsScreen,
  StudentAnalytics: StudentAnalyticsScreen,
};
