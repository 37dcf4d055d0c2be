import { useNavigation } from "@react-navigation/native";
import { useCreateOrUpdate } from "@rostrum/api";
import * as studentsApi from "@rostrum/api/resources/students";
import { showToast } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useClassAction, useClassMutation } from "../classes/useClassMutation";

/** Adds a student when `studentId` is undefined. */
export function useSaveStudent(classId, studentId) {
  return useClassMutation(classId, {
    mutationFn: useCreateOrUpdate(studentId, {
      createResource: (body) => studentsApi.addStudent(classId, body),
      updateResource: (id, body) =>
        studentsApi.updateStudent(classId, id, body),
    }),
  });
}

export function useRemoveStudent({ id, classId, name }) {
  const { t } = useTranslation("roster");
  const navigation = useNavigation();
  return useClassAction(classId, {
    mutationFn: () => studentsApi.removeStudent(classId, id),
    getConfirmation: () => ({
      title: t("remove.title"),
      message: t("remove.message", { name }),
      confirmLabel: t("remove.confirm"),
      isDestructive: true,
    }),
    onSuccess() {
      showToast(t("remove.done"));
      navigation.popTo("Class", { classId });
    },
  });
}

export function useRestoreStudent({ id, classId }) {
  const { t } = useTranslation("roster");
  return useClassAction(classId, {
    mutationFn: () => studentsApi.restoreStudent(classId, id),
    onSuccess: () => showToast(t("removed.restored")),
  });
}

export function useUnlinkAccount({ id, classId, name, accountEmail }) {
  const { t } = useTranslation("roster");
  return useClassAction(classId, {
    mutationFn: () => studentsApi.unlinkStudentAccount(classId, id),
    getConfirmation: () => ({
      title: t("unlink.title"),
      message: t("unlink.message", { name, accountEmail }),
      confirmLabel: t("unlink.confirm"),
      isDestructive: true,
    }),
    onSuccess: () => showToast(t("unlink.done")),
  });
}

/** `runAction` takes the target student. */
export function useMoveAccount(classId, studentId) {
  const { t } = useTranslation("roster");
  const navigation = useNavigation();
  return useClassAction(classId, {
    mutationFn: (target) =>
      studentsApi.moveStudentAccount(classId, studentId, {
        targetStudentId: target.id,
      }),
    getConfirmation: ({ name, externalId }) => ({
      title: t("move.confirmTitle"),
      message: t("move.message", { name, externalId }),
      confirmLabel: t("move.confirm"),
    }),
    onSuccess({ id }) {
      showToast(t("move.done"));
      navigation.popTo("Student", { classId, studentId: id });
    },
  });
}
