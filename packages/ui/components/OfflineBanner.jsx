import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet } from "react-native";
import { theme } from "../constants/theme";
import Notice from "./Notice";

export default function OfflineBanner({ message }) {
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      message={message}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: theme.spacing.lg },
});
