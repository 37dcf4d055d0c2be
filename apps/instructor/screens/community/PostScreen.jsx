import { useSignedInAccount } from "@rostrum/account";
import {
  hasQueryContent,
  PlaceholderScreen,
  Screen,
  SegmentedControl,
  StackHeader,
} from "@rostrum/ui";
import difference from "lodash/difference";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import CommentComposer from "../../components/community/CommentComposer";
import CommentList from "../../components/community/CommentList";
import PostImportActions from "../../components/community/PostImportActions";
import PostMenu from "../../components/community/PostMenu";
import PostQuestionList from "../../components/community/PostQuestionList";
import PostSummary from "../../components/community/PostSummary";
import { useCommentForm } from "../../hooks/community/useCommentForm";
import { usePost } from "../../hooks/community/usePosts";

export default function PostScreen({ route }) {
  const { t } = useTranslation("community");
  const { postId } = route.params;
  const account = useSignedInAccount();
  const query = usePost(postId);
  const commentForm = useCommentForm(postId);
  const [section, setSection] = useState("questions");
  const [deselectedIds, setDeselectedIds] = useState([]);

  if (!hasQueryContent(query)) {
    return (
      <PlaceholderScreen
        skeleton="cards"
        header={<StackHeader title={t("post.title")} />}
        query={query}
      />
    );
  }

  const post = query.data;
  const isOwn = post.authorId === account.id;
  const importableIds = post.questions
    .filter(({ isImported }) => !isImported && !isOwn)
    .map(({ id }) => id);
  const selectedIds = difference(importableIds, deselectedIds);
  const showsComments = section === "comments";

  const listHeader = (
    <>
      <PostSummary post={post} />
      <SegmentedControl
        label={t("post.title")}
        options={[
          { value: "questions", label: t("questions:title") },
          {
            value: "comments",
            label: t("comments.title", { count: post.commentCount }),
          },
        ]}
        value={section}
        onChange={setSection}
      />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t("post.title")}
          actions={<PostMenu post={post} isOwn={isOwn} />}
        />
      }
      footer={
        showsComments ? (
          <CommentComposer form={commentForm} />
        ) : (
          !isOwn && <PostImportActions post={post} selectedIds={selectedIds} />
        )
      }
    >
      {showsComments ? (
        <CommentList post={post} header={listHeader} />
      ) : (
        <PostQuestionList
          query={query}
          header={listHeader}
          importableIds={importableIds}
          selectedIds={selectedIds}
          onChangeSelection={(ids) =>
            setDeselectedIds(difference(importableIds, ids))
          }
        />
      )}
    </Screen>
  );
}
