import { useNavigation } from "@react-navigation/native";
import * as staffApi from "@rostrum/api/resources/staff";
import { showToast } from "@rostrum/ui";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useClassAction, useClassMutation } from "../classes/useClassMutation";

/** Not persisted, because an invite code grants access to the class. */
export function useAssistants(classId) {
  return useQuery({
    queryKey: ["classes", classId, "assistants"],
    queryFn: () => staffApi.listAssistants(classId),
    persister: undefined,
  });
}

export function useCreateInvite(classId) {
  const { t } = useTranslation("staff");
  return useClassAction(classId, {
    mutationFn: () => staffApi.createAssistantInvite(classId, {}),
    onSuccess: () => showToast(t("invite.created")),
  });
}

export function useRevokeInvite(classId) {
  const { t } = useTranslation("staff");
  return useClassAction(classId, {
    mutationFn: (invite) => staffApi.revokeAssistantInvite(classId, invite.id),
    getConfirmation: ({ code }) => ({
      title: t("revoke.title"),
      message: t("revoke.message", { code }),
      confirmLabel: t("revoke.confirm"),
      isDestructive: true,
    }),
    onSuccess: () => showToast(t("revoke.done")),
  });
}

export function useRemoveAssistant(classId) {
  const { t } = useTranslation("staff");
  return useClassAction(classId, {
    mutationFn: (assistant) => staffApi.removeAssistant(classId, assistant.id),
    getConfirmation: ({ displayName }) => ({
      title: t("remove.title"),
      message: t("remove.message", { displayName }),
      confirmLabel: t("remove.confirm"),
      isDestructive: true,
    }),
    onSuccess: () => showToast(t("remove.done")),
  });
}

export function useLeaveClass({ id, ownerName }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  return useClassAction(id, {
    mutationFn: () => staffApi.leaveClass(id),
    getConfirmation: () => ({
      title: t("leave.title"),
      message: t("leave.message", { ownerName }),
      confirmLabel: t("leave.confirm"),
      isDestructive: true,
    }),
    onSuccess() {
      showToast(t("leave.done"));
      navigation.popToTop();
    },
  });
}

export function useRedeemInvite() {
  return useClassMutation(undefined, {
    mutationFn: staffApi.redeemAssistantInvite,
  });
}
