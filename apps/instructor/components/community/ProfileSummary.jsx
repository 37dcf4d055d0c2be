import { useNavigation } from "@react-navigation/native";
import {
  Avatar,
  Button,
  Card,
  formatNumber,
  Notice,
  Row,
  Text,
  Touchable,
} from "@rostrum/ui";
import Pencil from "lucide-react-native/icons/pencil";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSetFollow } from "../../hooks/community/useProfiles";

function ProfileCount({ count, label, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.count}>
      <Text variant="figure">{formatNumber(count)}</Text>
      <Text
        variant={onPress ? "label" : "caption"}
        color={onPress && "primary"}
      >
        {label}
      </Text>
    </Container>
  );
}

function FollowButton({ profile }) {
  const { t } = useTranslation("community");
  const followMutation = useSetFollow(profile.id);
  const appearance = profile.isFollowed
    ? { variant: "secondary", icon: UserCheck, label: t("profile.unfollow") }
    : { icon: UserPlus, label: t("profile.follow") };

  return (
    <Button
      {...appearance}
      isLoading={followMutation.isPending}
      onPress={() => followMutation.mutate(!profile.isFollowed)}
    />
  );
}

export default function ProfileSummary({ profile, isOwn }) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const { postCount, followerCount, followingCount } = profile;

  function openList(relation) {
    navigation.navigate("ProfileList", { accountId: profile.id, relation });
  }

  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar name={profile.displayName} size="large" />
          <View style={styles.names}>
            <Text variant="subtitle">{profile.displayName}</Text>
            {Boolean(profile.institution) && (
              <Text variant="caption">{profile.institution}</Text>
            )}
          </View>
        </Row>
        {Boolean(profile.bio) && <Text>{profile.bio}</Text>}
        <Row align="flex-start" isWrapping>
          <ProfileCount
            count={postCount}
            label={t("profile.posts", { count: postCount })}
          />
          <ProfileCount
            count={followerCount}
            label={t("profile.followers", { count: followerCount })}
            onPress={() => openList("followers")}
          />
          <ProfileCount
            count={followingCount}
            label={t("following")}
            onPress={() => openList("following")}
          />
        </Row>
      </Card>
      {isOwn ? (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t("profile.edit")}
          onPress={() => navigation.navigate("ProfileEditor")}
        />
      ) : (
        <FollowButton profile={profile} />
      )}
      {!profile.isPublic && <Notice message={t("profile.private")} />}
    </>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
  count: { flexGrow: 1 },
});
