import { EmptyState, Screen, StackHeader, Text } from "@rostrum/ui";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import ProfileRow from "../../components/community/ProfileRow";
import PagedList from "../../components/PagedList";
import { useRelatedProfiles } from "../../hooks/community/useProfiles";

/** The followers of a profile, or the profiles that it follows. */
export default function ProfileListScreen({ navigation, route }) {
  const { t } = useTranslation("community");
  const { accountId, relation } = route.params;
  const query = useRelatedProfiles(accountId, relation);

  return (
    <Screen
      header={<StackHeader title={t(`profileList.titles.${relation}`)} />}
    >
      <PagedList
        query={query}
        variant="rows"
        renderItem={({ item }) => <ProfileRow profile={item} />}
        footer={<Text variant="caption">{t("profileList.note")}</Text>}
        empty={
          <EmptyState
            icon={Users}
            title={t("profileList.empty")}
            message={t("profileList.note")}
            action={{ label: t("common:goBack"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
