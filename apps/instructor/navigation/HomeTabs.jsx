import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import ChartLine from "lucide-react-native/icons/chart-line";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import LibraryBig from "lucide-react-native/icons/library-big";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import SessionTabBar from "../components/sessions/SessionTabBar";
import AnalyticsScreen from "../screens/analytics/AnalyticsScreen";
import ClassesScreen from "../screens/classes/ClassesScreen";
import CommunityScreen from "../screens/community/CommunityScreen";
import LibraryScreen from "../screens/library/LibraryScreen";

const Tabs = createBottomTabNavigator();

export default function HomeTabs() {
  const { t } = useTranslation("app");

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <SessionTabBar {...props} />}
    >
      <Tabs.Screen
        name="Classes"
        component={ClassesScreen}
        options={{ title: t("tabs.classes"), tabBarIcon: GraduationCap }}
      />
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={{ title: t("tabs.library"), tabBarIcon: LibraryBig }}
      />
      <Tabs.Screen
        name="Analytics"
        component={AnalyticsScreen}
        options={{ title: t("tabs.analytics"), tabBarIcon: ChartLine }}
      />
      <Tabs.Screen
        name="Community"
        component={CommunityScreen}
        options={{ title: t("tabs.community"), tabBarIcon: Users }}
      />
    </Tabs.Navigator>
  );
}
