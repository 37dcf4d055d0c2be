import { useNavigation } from "@react-navigation/native";
import {
  Avatar,
  formatRelativeTime,
  IconButton,
  ListRow,
  Row,
  Text,
  theme,
} from "@rostrum/ui";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function CommentRow({ comment, onOpenMenu }) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const { authorId, authorName } = comment;
  const name = authorName ?? t("comments.deletedUser");
  const openProfile = () =>
    navigation.navigate("Profile", { accountId: authorId });

  return (
    <View style={styles.comment}>
      <Row>
        <View style={styles.author}>
          <ListRow
            leading={<Avatar name={authorName ?? "?"} />}
            title={name}
            subtitle={formatRelativeTime(comment.createdAt)}
            color={authorId ? undefined : "muted"}
            trailing={null}
            onPress={authorId ? openProfile : undefined}
          />
        </View>
        <IconButton
          icon={Ellipsis}
          color="muted"
          label={t("comments.actionsFor", { name })}
          onPress={onOpenMenu}
        />
      </Row>
      <Text selectable>{comment.body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { paddingBottom: theme.spacing.md },
  author: { flex: 1 },
});
