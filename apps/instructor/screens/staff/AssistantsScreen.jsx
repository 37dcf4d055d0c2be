import {
  Button,
  EmptyState,
  QueryView,
  Screen,
  StackHeader,
  Text,
} from "@rostrum/ui";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import AssistantList from "../../components/staff/AssistantList";
import InviteList from "../../components/staff/InviteList";
import { useClass } from "../../hooks/classes/useClasses";
import {
  useAssistants,
  useCreateInvite,
} from "../../hooks/staff/useAssistants";
import { canEditClass } from "../../utils/classes/canEditClass";

export default function AssistantsScreen({ route }) {
  const { t } = useTranslation("staff");
  const { classId } = route.params;
  const { data: classRecord } = useClass(classId);
  const query = useAssistants(classId);
  const createMutation = useCreateInvite(classId);

  function renderStaff({ items, invites }) {
    if (items.length + invites.length === 0) {
      return (
        <EmptyState
          icon={Users}
          title={t("emptyTitle")}
          message={t("permissions")}
        />
      );
    }
    return (
      <>
        <Text color="muted">{t("permissions")}</Text>
        {items.length > 0 && (
          <AssistantList classId={classId} assistants={items} />
        )}
        {invites.length > 0 && (
          <InviteList
            classId={classId}
            className={classRecord?.name}
            invites={invites}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t("title")} subtitle={classRecord?.name} />}
      footer={
        canEditClass(classRecord) && (
          <Button
            icon={UserPlus}
            label={t("invite.action")}
            isLoading={createMutation.isPending}
            onPress={createMutation.runAction}
          />
        )
      }
    >
      <QueryView query={query} skeleton="rows">
        {renderStaff}
      </QueryView>
    </Screen>
  );
}
