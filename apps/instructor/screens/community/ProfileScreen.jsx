import { useSignedInAccount } from "@rostrum/account";
import {
  hasQueryContent,
  PlaceholderScreen,
  Screen,
  Section,
  StackHeader,
  Text,
  useRefetchOnFocus,
} from "@rostrum/ui";
import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import PostCard from "../../components/community/PostCard";
import ProfileSummary from "../../components/community/ProfileSummary";
import MoreActionsMenu from "../../components/MoreActionsMenu";
import PagedList from "../../components/PagedList";
import { useBlockConfirmation } from "../../hooks/community/useModeration";
import { usePosts } from "../../hooks/community/usePosts";
import { useProfile } from "../../hooks/community/useProfiles";

export default function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation("community");
  const { accountId } = route.params;
  const isOwn = useSignedInAccount().id === accountId;
  const confirmBlock = useBlockConfirmation();
  const profileQuery = useProfile(accountId);
  const postsQuery = usePosts({ authorId: accountId });
  useRefetchOnFocus(profileQuery);

  if (!hasQueryContent(profileQuery)) {
    return (
      <PlaceholderScreen
        skeleton="cards"
        header={<StackHeader title={t("profile.title")} />}
        query={profileQuery}
      />
    );
  }

  const profile = profileQuery.data;
  const menuItem = isOwn
    ? {
        label: t("blocked.title"),
        onPress: () => navigation.navigate("BlockedProfiles"),
      }
    : {
        label: t("block.profile"),
        isDestructive: true,
        onPress: () =>
          confirmBlock({
            profileId: accountId,
            name: profile.displayName,
            onBlocked: navigation.popToTop,
          }),
      };

  return (
    <Screen
      header={
        <StackHeader
          title={t("profile.title")}
          actions={
            <MoreActionsMenu
              title={profile.displayName}
              items={[{ icon: Ban, ...menuItem }]}
            />
          }
        />
      }
    >
      <PagedList
        query={postsQuery}
        renderItem={({ item }) => <PostCard post={item} />}
        header={
          <>
            <ProfileSummary profile={profile} isOwn={isOwn} />
            <Section title={t("profile.published")} />
          </>
        }
        empty={
          <Text color="muted">
            {isOwn ? t("profile.noOwnPosts") : t("profile.noPosts")}
          </Text>
        }
      />
    </Screen>
  );
}
