import { useNavigation } from "@react-navigation/native";
import { useSignedInAccount } from "@rostrum/account";
import {
  confirmAction,
  MenuSheet,
  Notice,
  showErrorToast,
  showToast,
} from "@rostrum/ui";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Trash from "lucide-react-native/icons/trash";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useComments,
  useDeleteComment,
} from "../../hooks/community/useComments";
import { useBlockConfirmation } from "../../hooks/community/useModeration";
import PagedList from "../PagedList";
import CommentRow from "./CommentRow";
import ReportSheet from "./ReportSheet";

export default function CommentList({ post, header }) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const account = useSignedInAccount();
  const menuRef = useRef(null);
  const reportSheetRef = useRef(null);
  const [menuComment, setMenuComment] = useState(null);
  const query = useComments(post.id);
  const deleteMutation = useDeleteComment(post.id);
  const confirmBlock = useBlockConfirmation();

  function openMenu(comment) {
    setMenuComment(comment);
    menuRef.current.open();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("comments.deleteTitle"),
      message: t("comments.deleteMessage"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(menuComment.id, {
      onSuccess: () => showToast(t("comments.deleted")),
      onError: showErrorToast,
    });
  }

  function blockAuthor() {
    const { authorId, authorName } = menuComment;
    confirmBlock({
      profileId: authorId,
      name: authorName,
      onBlocked: authorId === post.authorId ? navigation.popToTop : undefined,
    });
  }

  const authorItems = [
    {
      icon: Trash,
      label: t("comments.delete"),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  const readerItems = [
    {
      icon: Flag,
      label: t("report.comment"),
      onPress: () => reportSheetRef.current.open(),
    },
    menuComment?.authorId && {
      icon: Ban,
      label: t("block.author"),
      isDestructive: true,
      onPress: blockAuthor,
    },
  ];

  return (
    <>
      <PagedList
        query={query}
        variant="rows"
        header={header}
        renderItem={({ item }) => (
          <CommentRow comment={item} onOpenMenu={() => openMenu(item)} />
        )}
        empty={
          <Notice
            icon={MessageCircle}
            message={
              post.commentCount > 0 ? t("comments.hidden") : t("comments.empty")
            }
          />
        }
      />
      <MenuSheet
        ref={menuRef}
        title={menuComment?.body}
        titleVariant="subtitle"
        items={menuComment?.authorId === account.id ? authorItems : readerItems}
      />
      <ReportSheet ref={reportSheetRef} commentId={menuComment?.id} />
    </>
  );
}
