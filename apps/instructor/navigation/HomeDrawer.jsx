import { createDrawerNavigator } from "@react-navigation/drawer";
import { theme } from "@rostrum/ui";
import DrawerMenu from "./DrawerMenu";
import HomeTabs from "./HomeTabs";

const Drawer = createDrawerNavigator();

const screenOptions = {
  headerShown: false,
  drawerType: "front",
  drawerStyle: { width: 288, backgroundColor: theme.colors.brand },
  overlayColor: theme.colors.backdropTranslucent,
};

export default function HomeDrawer() {
  return (
    <Drawer.Navigator
      screenOptions={screenOptions}
      drawerContent={(props) => <DrawerMenu {...props} />}
    >
      <Drawer.Screen name="Tabs" component={HomeTabs} />
    </Drawer.Navigator>
  );
}
