import { useNavigation } from "@react-navigation/native";
import { Notice, useIsOnline } from "@rostrum/ui";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import {
  countRefusedEdits,
  useEditQueueStore,
} from "../../stores/editQueueStore";

/** Renders nothing for edits that are being sent, so that the list does not shift under the next tap. */
export default function EditQueueNotice() {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const editCount = useEditQueueStore((state) => state.edits.length);
  const refusedCount = useEditQueueStore(countRefusedEdits);

  if (refusedCount > 0) {
    return (
      <Notice
        tone="danger"
        message={t("queue.refused", { count: refusedCount })}
        action={{
          label: t("queue.review"),
          onPress: () => navigation.navigate("RefusedEdits"),
        }}
      />
    );
  }
  if (isOnline || editCount === 0) return null;
  return (
    <Notice
      icon={CloudUpload}
      message={t("queue.waiting", { count: editCount })}
    />
  );
}
