import { useNavigation } from "@react-navigation/native";
import { ListGroup, ListRow, Section } from "@rostrum/ui";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import UserPen from "lucide-react-native/icons/user-pen";
import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";
import { useSignOut } from "../hooks/useSignOut";

export default function AccountSettings({ signOutWarning }) {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const confirmSignOut = useSignOut(signOutWarning);

  return (
    <>
      <Section title={t("settings")}>
        <ListGroup>
          <ListRow
            icon={UserPen}
            title={t("editName.title")}
            onPress={() => navigation.navigate("EditName")}
          />
          <ListRow
            icon={KeyRound}
            title={t("changePassword.title")}
            onPress={() => navigation.navigate("ChangePassword")}
          />
          <ListRow
            icon={LogOut}
            title={t("signOut.action")}
            trailing={null}
            onPress={confirmSignOut}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon={UserX}
          title={t("deletion.title")}
          color="danger"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
    </>
  );
}
