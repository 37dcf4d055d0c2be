import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Flag from "lucide-react-native/icons/flag";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useBlockConfirmation } from "../../hooks/community/useModeration";
import { usePostPublishing } from "../../hooks/community/usePostPublishing";
import MoreActionsMenu from "../MoreActionsMenu";
import ReportSheet from "./ReportSheet";

export default function PostMenu({ post, isOwn }) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const reportSheetRef = useRef(null);
  const confirmBlock = useBlockConfirmation();
  const { withdrawPost } = usePostPublishing({
    onWithdrawn: navigation.goBack,
  });

  const authorItems = [
    {
      icon: ClipboardList,
      label: t("post.openActivity"),
      onPress: () =>
        navigation.navigate("Activity", { activityId: post.activityId }),
    },
    {
      icon: Undo2,
      label: t("withdrawal.action"),
      isDestructive: true,
      onPress: () => withdrawPost(post.id),
    },
  ];
  const readerItems = [
    {
      icon: Flag,
      label: t("report.post"),
      onPress: () => reportSheetRef.current.open(),
    },
    {
      icon: Ban,
      label: t("block.author"),
      isDestructive: true,
      onPress: () =>
        confirmBlock({
          profileId: post.authorId,
          name: post.authorName,
          onBlocked: navigation.popToTop,
        }),
    },
  ];

  return (
    <>
      <MoreActionsMenu
        title={post.title}
        items={isOwn ? authorItems : readerItems}
      />
      <ReportSheet ref={reportSheetRef} postId={post.id} />
    </>
  );
}
