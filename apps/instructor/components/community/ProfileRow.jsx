import { useNavigation } from "@react-navigation/native";
import { Avatar, ListRow } from "@rostrum/ui";

/** Opens the profile, unless `action`, a trailing control, is given. */
export default function ProfileRow({ profile, action }) {
  const navigation = useNavigation();
  const openProfile = () =>
    navigation.navigate("Profile", { accountId: profile.id });

  return (
    <ListRow
      leading={<Avatar name={profile.displayName} />}
      title={profile.displayName}
      subtitle={profile.institution}
      trailing={action}
      onPress={action ? undefined : openProfile}
    />
  );
}
