import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";

export default function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: {
    height: theme.borderWidth.thin,
    backgroundColor: theme.colors.divider,
  },
});
