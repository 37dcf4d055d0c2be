import {
  Card,
  Divider,
  formatRelativeTime,
  Icon,
  Row,
  Text,
  theme,
  Touchable,
} from "@rostrum/ui";
import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePostLike } from "../../hooks/community/usePosts";
import PostHeading from "./PostHeading";
import ProfileRow from "./ProfileRow";

export default function PostSummary({ post }) {
  const { t } = useTranslation("community");
  const { isLiked, likeCount, toggleLike } = usePostLike(post);

  return (
    <Card style={styles.card}>
      <PostHeading post={post} />
      <Text variant="prompt">{post.title}</Text>
      <View>
        <ProfileRow
          profile={{
            id: post.authorId,
            displayName: post.authorName,
            institution: post.authorInstitution,
          }}
        />
        <Divider />
        <Row justify="space-between" isWrapping>
          <Touchable
            role="checkbox"
            aria-label={t("likeToggle", { count: likeCount })}
            aria-checked={isLiked}
            onPress={toggleLike}
            style={styles.like}
          >
            <Icon
              icon={Heart}
              color={isLiked ? "danger" : "primary"}
              isFilled={isLiked}
            />
            <Text variant="label">{t("likeCount", { count: likeCount })}</Text>
          </Touchable>
          <Text variant="caption">{formatRelativeTime(post.publishedAt)}</Text>
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  like: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
});
