import { useNavigation } from "@react-navigation/native";
import { IconButton, MenuSheet } from "@rostrum/ui";
import Ban from "lucide-react-native/icons/ban";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useBlockConfirmation } from "../../hooks/community/useModeration";
import { usePostPublishing } from "../../hooks/community/usePostPublishing";
import ReportSheet from "./ReportSheet";

export default function PostMenu({ post, isOwn }) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const menuRef = useRef(null);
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
      <IconButton
        icon={Ellipsis}
        label={t("common:moreActions")}
        onPress={() => menuRef.current.open()}
      />
      <MenuSheet
        ref={menuRef}
        title={post.title}
        titleVariant="subtitle"
        items={isOwn ? authorItems : readerItems}
      />
      <ReportSheet ref={reportSheetRef} postId={post.id} />
    </>
  );
}
