import { useNavigation } from "@react-navigation/native";
import { Button, MenuSheet, showErrorToast, showToast } from "@rostrum/ui";
import Clock from "lucide-react-native/icons/clock";
import Radio from "lucide-react-native/icons/radio";
import Send from "lucide-react-native/icons/send";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { usePublishActivity } from "../../hooks/library/useActivities";
import { confirmPublicKeys } from "../../utils/community/confirmations";

/** The next step of a draft: add what it lacks, or publish it. */
export default function PublishButton({ activity }) {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const sheetRef = useRef(null);
  const publishMutation = usePublishActivity(activity.id);
  const { id: activityId, classId, className, visibility } = activity;

  async function publishActivity({ opensNow }) {
    if (visibility === "public" && !(await confirmPublicKeys())) return;
    try {
      await publishMutation.mutateAsync();
    } catch (error) {
      showErrorToast(error);
      return;
    }
    showToast(
      classId
        ? t("publishing.done", { className })
        : t("community:publishing.done"),
    );
    if (opensNow) {
      navigation.navigate("RunLaunch", { activityId, pacing: "self_paced" });
    }
  }

  function handlePress() {
    if (classId) sheetRef.current.open();
    else publishActivity({ opensNow: false });
  }

  const hasQuestions = activity.questions.length > 0;
  const hasAudience =
    classId !== null || (visibility === "public" && activity.postId === null);
  if (!hasQuestions || !hasAudience) {
    return (
      <Button
        label={hasQuestions ? t("chooseClass") : t("addQuestions")}
        onPress={() => navigation.navigate("ActivityEditor", { activityId })}
      />
    );
  }

  return (
    <>
      <Button
        icon={Send}
        label={t("publishing.action")}
        isLoading={publishMutation.isPending}
        onPress={handlePress}
      />
      <MenuSheet
        ref={sheetRef}
        title={t("publishing.title")}
        message={t("publishing.message", { className })}
        items={[
          {
            icon: Clock,
            label: t("publishing.openNow"),
            description: t("publishing.openNowHint"),
            onPress: () => publishActivity({ opensNow: true }),
          },
          {
            icon: Radio,
            label: t("publishing.runLater"),
            description: t("publishing.runLaterHint"),
            onPress: () => publishActivity({ opensNow: false }),
          },
        ]}
      />
    </>
  );
}
