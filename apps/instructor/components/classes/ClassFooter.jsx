import { useNavigation } from "@react-navigation/native";
import { Button, useIsOnline } from "@rostrum/ui";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import QrCode from "lucide-react-native/icons/qr-code";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import { useUnarchiveClass } from "../../hooks/classes/useClassActions";

/** The class screen's main action. Only the owner has one in an archived class. */
export default function ClassFooter({ classRecord }) {
  const { t } = useTranslation("classes");
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const unarchiveMutation = useUnarchiveClass(classRecord);
  const { id, archived, liveSession } = classRecord;

  if (archived) {
    return (
      <Button
        icon={ArchiveRestore}
        label={t("restore.action")}
        isLoading={unarchiveMutation.isPending}
        onPress={unarchiveMutation.runAction}
      />
    );
  }
  if (liveSession) {
    return (
      <Button
        icon={Radio}
        label={t("resumeSession")}
        onPress={() =>
          navigation.navigate("LiveSession", { sessionId: liveSession.id })
        }
      />
    );
  }
  return (
    <Button
      icon={QrCode}
      label={t("startSession")}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate("SessionStart", { classId: id })}
    />
  );
}
