import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  QueryList,
  Screen,
  StackHeader,
  TextButton,
} from "@rostrum/ui";
import CheckCheck from "lucide-react-native/icons/check-check";
import UserCheck from "lucide-react-native/icons/user-check";
import { useTranslation } from "react-i18next";
import RequestSummary from "../../components/roster/RequestSummary";
import { useClass } from "../../hooks/classes/useClasses";
import {
  useApproveAllRequests,
  useDeclineRequest,
  useEnrollmentRequests,
  useQuickApproval,
} from "../../hooks/roster/useEnrollmentRequests";

function hasConflict({ reason }) {
  return reason !== "no_match" && reason !== "roster_match";
}

/** A decided request stays busy until the refetch removes its card. */
function isBusy(action, request) {
  return action.variables?.id === request.id && !action.isError;
}

export default function PendingRequestsScreen({ navigation, route }) {
  const { t } = useTranslation("roster");
  const { classId } = route.params;
  const { data: classRecord } = useClass(classId);
  const query = useEnrollmentRequests(classId);
  const approveMutation = useQuickApproval(classId);
  const approveAllMutation = useApproveAllRequests(classId);
  const declineMutation = useDeclineRequest(classId);
  const requests = query.data?.items;
  const canApproveAll = requests?.length > 1 && !requests.every(hasConflict);

  function renderRequest({ item: request }) {
    const { id, name, reason } = request;
    const openReview = () =>
      navigation.navigate("RequestReview", { classId, requestId: id });
    return (
      <Card variant="subtle">
        <RequestSummary request={request} />
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("decline.action")}
            accessibilityLabel={t("decline.label", { name })}
            isLoading={isBusy(declineMutation, request)}
            onPress={() => declineMutation.runAction(request)}
          />
          {hasConflict(request) ? (
            <Button
              label={t("requests.review")}
              accessibilityLabel={t("requests.reviewLabel", { name })}
              onPress={openReview}
            />
          ) : (
            <Button
              label={t("requests.approve")}
              accessibilityLabel={t("requests.approveLabel", { name })}
              isLoading={isBusy(approveMutation, request)}
              onPress={() => approveMutation.runAction(request)}
            />
          )}
        </ButtonRow>
        {reason === "no_match" && classRecord?.studentCount > 0 && (
          <TextButton
            label={t("requests.findOnRoster")}
            accessibilityLabel={t("requests.findOnRosterLabel", { name })}
            onPress={openReview}
          />
        )}
      </Card>
    );
  }

  return (
    <Screen
      header={
        <StackHeader title={t("requests.title")} subtitle={classRecord?.name} />
      }
      footer={
        canApproveAll && (
          <Button
            icon={CheckCheck}
            label={t("approveAll.action")}
            isLoading={approveAllMutation.isPending}
            onPress={approveAllMutation.runAction}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={requests}
        renderItem={renderRequest}
        empty={
          <EmptyState
            icon={UserCheck}
            title={t("requests.emptyTitle")}
            message={t("requests.emptyMessage")}
            action={{ label: t("common:goBack"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
