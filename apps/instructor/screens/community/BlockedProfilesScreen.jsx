import {
  EmptyState,
  QueryList,
  Screen,
  showErrorToast,
  showToast,
  StackHeader,
  TextButton,
} from "@rostrum/ui";
import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import ProfileRow from "../../components/community/ProfileRow";
import {
  useBlockedProfiles,
  useUnblockProfile,
} from "../../hooks/community/useProfiles";

export default function BlockedProfilesScreen({ navigation }) {
  const { t } = useTranslation("community");
  const query = useBlockedProfiles();
  const unblockMutation = useUnblockProfile();

  function renderProfile({ item }) {
    const name = item.displayName;
    const unblockProfile = () =>
      unblockMutation.mutate(item.id, {
        onSuccess: () => showToast(t("blocked.unblocked", { name })),
        onError: showErrorToast,
      });
    return (
      <ProfileRow
        profile={item}
        action={
          <TextButton
            label={t("blocked.unblock")}
            accessibilityLabel={t("blocked.unblockName", { name })}
            onPress={unblockProfile}
          />
        }
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t("blocked.title")} />}>
      <QueryList
        query={query}
        items={query.data?.items}
        variant="rows"
        renderItem={renderProfile}
        empty={
          <EmptyState
            icon={Ban}
            title={t("blocked.emptyTitle")}
            message={t("blocked.emptyMessage")}
            action={{ label: t("common:goBack"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
