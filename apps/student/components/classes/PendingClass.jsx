import { useNavigation, useRoute } from "@react-navigation/native";
import { EmptyState, TextButton } from "@rostrum/ui";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { useWithdrawRequest } from "../../hooks/classes/useCancelEnrollment";
import LiveSessionCard from "./LiveSessionCard";

export default function PendingClass({ enrollment }) {
  const { t } = useTranslation("classes");
  const navigation = useNavigation();
  const { joinCode } = useRoute().params;
  const { confirmCancellation, isPending } = useWithdrawRequest(enrollment);

  return (
    <>
      {enrollment.liveSession && <LiveSessionCard enrollment={enrollment} />}
      <EmptyState
        icon={Clock}
        title={t("pending.title")}
        message={t("pending.message", {
          instructorName: enrollment.instructorName,
        })}
        action={{
          variant: "secondary",
          label: t("pending.retry"),
          onPress: () => navigation.replace("JoinClass", { joinCode }),
        }}
      >
        <TextButton
          color="danger"
          label={t("withdraw.action")}
          isDisabled={isPending}
          onPress={confirmCancellation}
        />
      </EmptyState>
    </>
  );
}
