import { useNavigation } from "@react-navigation/native";
import { useServices } from "@rostrum/account";
import {
  ListGroup,
  ListRow,
  Notice,
  Section,
  showErrorToast,
} from "@rostrum/ui";
import Share from "lucide-react-native/icons/share";
import Undo2 from "lucide-react-native/icons/undo-2";
import Users from "lucide-react-native/icons/users";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { usePostPublishing } from "../../hooks/community/usePostPublishing";
import CategorySheet from "../community/CategorySheet";

/** The student link of a listed activity and, for its owner, its community post. */
export default function ActivitySharing({ activity, isListed }) {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const { serverUrl, sharing } = useServices();
  const categorySheetRef = useRef(null);
  const { publishPost, withdrawPost } = usePostPublishing();
  const { id: activityId, postId, category, title } = activity;
  const isOwner = activity.role === "owner";
  const canShareLink = isListed && !activity.classArchived;
  const canPublishPost =
    isOwner && postId === null && activity.questions.length > 0;
  const managesPost = isOwner && postId !== null;

  function shareLink() {
    const link = `${serverUrl}/activities/${activityId}`;
    sharing
      .shareText(t("sharing.linkMessage", { title, link }))
      .catch(showErrorToast);
  }

  if (!canShareLink && !canPublishPost && !managesPost) return null;

  return (
    <Section title={t("sharing.title")}>
      {managesPost && activity.isPostOutdated && (
        <Notice
          tone="warning"
          message={t("sharing.outdated")}
          action={{
            label: t("sharing.update"),
            onPress: () => publishPost({ activityId, category }),
          }}
        />
      )}
      <ListGroup>
        {canShareLink && (
          <ListRow
            icon={Share}
            title={t("sharing.link")}
            subtitle={t("sharing.linkHint")}
            onPress={shareLink}
          />
        )}
        {canPublishPost && (
          <ListRow
            icon={Users}
            title={t("sharing.publish")}
            subtitle={t("sharing.publishHint")}
            onPress={() => categorySheetRef.current.open()}
          />
        )}
        {managesPost && (
          <ListRow
            icon={Users}
            title={t("sharing.viewPost")}
            subtitle={t(`community:categories.${category}`)}
            onPress={() => navigation.navigate("Post", { postId })}
          />
        )}
        {managesPost && (
          <ListRow
            icon={Undo2}
            title={t("community:withdrawal.action")}
            color="danger"
            trailing={null}
            onPress={() => withdrawPost(postId)}
          />
        )}
      </ListGroup>
      <CategorySheet
        ref={categorySheetRef}
        value={category}
        onSelect={(value) => publishPost({ activityId, category: value })}
      />
    </Section>
  );
}
