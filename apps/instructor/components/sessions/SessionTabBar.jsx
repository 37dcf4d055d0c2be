import { TabBar } from "@rostrum/ui";
import QrCode from "lucide-react-native/icons/qr-code";

export default function SessionTabBar(tabBarProps) {
  return (
    <TabBar
      {...tabBarProps}
      centerButton={{
        label: "Start",
        icon: QrCode,
        onPress: () => tabBarProps.navigation.navigate("SessionStart"),
      }}
    />
  );
}
