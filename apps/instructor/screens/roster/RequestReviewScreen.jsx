import { EmptyState, QueryView, Screen, StackHeader } from "@rostrum/ui";
import UserCheck from "lucide-react-native/icons/user-check";
import { useTranslation } from "react-i18next";
import ApprovalForm from "../../components/roster/ApprovalForm";
import { useEnrollmentRequests } from "../../hooks/roster/useEnrollmentRequests";

export default function RequestReviewScreen({ navigation, route }) {
  const { t } = useTranslation("roster");
  const { classId, requestId } = route.params;
  const query = useEnrollmentRequests(classId);
  const request = query.data?.items.find((item) => item.id === requestId);
  if (request) return <ApprovalForm classId={classId} request={request} />;

  return (
    <Screen header={<StackHeader title={t("review.title")} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={UserCheck}
            title={t("review.goneTitle")}
            message={t("review.goneMessage")}
            action={{ label: t("common:done"), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
