import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TabBar } from "@rostrum/ui";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import ScanLine from "lucide-react-native/icons/scan-line";
import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";
import AccountScreen from "../screens/account/AccountScreen";
import ScanScreen from "../screens/checkIn/ScanScreen";
import MyClassesScreen from "../screens/classes/MyClassesScreen";

const Tabs = createBottomTabNavigator();

export default function HomeTabs() {
  const { t } = useTranslation("app");

  function renderTabBar(props) {
    const onPress = () => props.navigation.navigate("Scan");
    return (
      <TabBar
        {...props}
        centerButton={{ label: t("tabs.scan"), icon: ScanLine, onPress }}
      />
    );
  }

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      <Tabs.Screen
        name="Classes"
        component={MyClassesScreen}
        options={{ title: t("tabs.classes"), tabBarIcon: GraduationCap }}
      />
      <Tabs.Screen
        name="Scan"
        component={ScanScreen}
        options={{ title: t("tabs.scan") }}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t("tabs.account"), tabBarIcon: User }}
      />
    </Tabs.Navigator>
  );
}
