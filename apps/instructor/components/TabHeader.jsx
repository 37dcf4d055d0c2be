import { useNavigation } from "@react-navigation/native";
import { useSignedInAccount } from "@rostrum/account";
import { Avatar, HeaderBar, IconButton, theme, Touchable } from "@rostrum/ui";
import Menu from "lucide-react-native/icons/menu";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export default function TabHeader({ title, actions }) {
  const { t } = useTranslation("app");
  const navigation = useNavigation();
  const account = useSignedInAccount();

  return (
    <HeaderBar
      title={title}
      leading={
        <IconButton
          icon={Menu}
          label={t("openMenu")}
          onPress={navigation.openDrawer}
        />
      }
      actions={
        <>
          {actions}
          <Touchable
            onPress={() => navigation.navigate("Account")}
            style={styles.avatarButton}
          >
            <Avatar
              name={account.displayName}
              size="small"
              label={t("account")}
            />
          </Touchable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatarButton: {
    alignItems: "center",
    justifyContent: "center",
    marginRight: theme.spacing.xs,
  },
});
