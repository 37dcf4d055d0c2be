import { useDrawerStatus } from "@react-navigation/drawer";
import { useSignedInAccount, useSignOut } from "@rostrum/account";
import {
  BarsMotif,
  ListRow,
  Screen,
  ScrollContent,
  Text,
  theme,
} from "@rostrum/ui";
import Archive from "lucide-react-native/icons/archive";
import FileText from "lucide-react-native/icons/file-text";
import LogOut from "lucide-react-native/icons/log-out";
import Settings from "lucide-react-native/icons/settings";
import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSignOutWarning } from "../hooks/attendance/useSignOutWarning";

export default function DrawerMenu({ navigation }) {
  const { t } = useTranslation("app");
  const account = useSignedInAccount();
  const confirmSignOut = useSignOut(useSignOutWarning());
  const isClosed = useDrawerStatus() === "closed";

  const items = [
    {
      icon: User,
      title: t("drawer.profile"),
      onPress: () => navigation.navigate("Profile", { accountId: account.id }),
    },
    {
      icon: FileText,
      title: t("drawer.reports"),
      onPress: () => navigation.navigate("Reports"),
    },
    {
      icon: Archive,
      title: t("drawer.archivedClasses"),
      onPress: () => navigation.navigate("ArchivedClasses"),
    },
    {
      icon: Settings,
      title: t("drawer.account"),
      onPress: () => navigation.navigate("Account"),
    },
    {
      icon: LogOut,
      title: t("account:signOut.action"),
      onPress: confirmSignOut,
    },
  ];

  function handlePress(item) {
    navigation.closeDrawer();
    item.onPress();
  }

  return (
    <View aria-hidden={isClosed} style={styles.menu}>
      <Screen background="brand" offlineMessage={null}>
        <ScrollContent style={styles.content}>
          <BarsMotif />
          <View>
            <Text variant="subtitle" align="center" numberOfLines={2}>
              {account.displayName}
            </Text>
            <Text variant="caption" align="center" numberOfLines={1}>
              {account.email}
            </Text>
          </View>
          <View style={styles.items}>
            {items.map((item) => (
              <ListRow
                key={item.title}
                icon={item.icon}
                title={item.title}
                trailing={null}
                disabled={isClosed}
                onPress={() => handlePress(item)}
              />
            ))}
          </View>
        </ScrollContent>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { paddingTop: theme.spacing.xxl },
  items: { padding: theme.spacing.sm },
});
