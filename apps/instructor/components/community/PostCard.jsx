import { useNavigation } from "@react-navigation/native";
import { Card, formatNumber, Icon, Row, Text } from "@rostrum/ui";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import PostHeading from "./PostHeading";

function IconCount({ label, count, ...iconProps }) {
  return (
    <Row gap="xs" role="img" aria-label={label} collapsable={false}>
      <Icon size={20} {...iconProps} />
      <Text variant="caption">{formatNumber(count)}</Text>
    </Row>
  );
}

export default function PostCard({ post }) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const { likeCount, commentCount, isLiked } = post;

  return (
    <Card onPress={() => navigation.navigate("Post", { postId: post.id })}>
      <PostHeading post={post} />
      <Text variant="subtitle">{post.title}</Text>
      <Row gap="md">
        <Text variant="caption" numberOfLines={1} style={styles.author}>
          {post.authorName}
        </Text>
        <IconCount
          icon={Heart}
          color={isLiked ? "danger" : "muted"}
          isFilled={isLiked}
          count={likeCount}
          label={t("likeCount", { count: likeCount })}
        />
        <IconCount
          icon={MessageCircle}
          color="muted"
          count={commentCount}
          label={t("commentCount", { count: commentCount })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1 },
});
