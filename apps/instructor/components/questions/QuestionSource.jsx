import { useNavigation } from "@react-navigation/native";
import { ListGroup, ListRow, Notice } from "@rostrum/ui";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

/** Links an imported question to its post. `sourcePost` is undefined until loaded, and `null` once it is gone. */
export default function QuestionSource({ question }) {
  const { t } = useTranslation("questions");
  const navigation = useNavigation();
  const { sourcePostId, sourcePost } = question;

  if (sourcePost === null) {
    return <Notice icon={Users} message={t("source.unavailable")} />;
  }

  return (
    <ListGroup>
      <ListRow
        icon={Users}
        title={t("source.title")}
        subtitle={
          sourcePost &&
          t("source.post", {
            title: sourcePost.title,
            authorName: sourcePost.authorName,
          })
        }
        onPress={() => navigation.navigate("Post", { postId: sourcePostId })}
      />
    </ListGroup>
  );
}
