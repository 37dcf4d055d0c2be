import { useNavigation } from "@react-navigation/native";
import { useCreateOrUpdate } from "@rostrum/api";
import * as classesApi from "@rostrum/api/resources/classes";
import { showToast } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useClassAction, useClassMutation } from "./useClassMutation";

/** Creates a class when `classId` is undefined. */
export function useSaveClass(classId) {
  return useClassMutation(classId, {
    mutationFn: useCreateOrUpdate(classId, {
      createResource: classesApi.createClass,
      updateResource: classesApi.updateClass,
    }),
  });
}

export function useRegenerateJoinCode({ id, joinCode }) {
  const { t } = useTranslation("classes");
  return useClassAction(id, {
    mutationFn: () => classesApi.regenerateJoinCode(id),
    getConfirmation: () => ({
      title: t("regenerate.title"),
      message: t("regenerate.message", { joinCode }),
      confirmLabel: t("regenerate.confirm"),
    }),
    onSuccess: (classRecord) =>
      showToast(t("regenerate.done", { joinCode: classRecord.joinCode })),
  });
}

export function useArchiveClass({ id, liveSession }) {
  const { t } = useTranslation("classes");
  const navigation = useNavigation();
  return useClassAction(id, {
    mutationFn: () => classesApi.archiveClass(id),
    getConfirmation: () => ({
      title: t("archive.title"),
      message: liveSession ? t("archive.liveMessage") : t("archive.message"),
      confirmLabel: t("archive.confirm"),
    }),
    onSuccess() {
      showToast(t("archive.done"));
      navigation.popToTop();
    },
  });
}

export function useUnarchiveClass({ id }) {
  const { t } = useTranslation("classes");
  return useClassAction(id, {
    mutationFn: () => classesApi.unarchiveClass(id),
    onSuccess: () => showToast(t("restore.done")),
  });
}

export function useDeleteClass({ id, name, hasCloudBackup, sessionCount }) {
  const { t } = useTranslation("classes");
  const navigation = useNavigation();
  return useClassAction(id, {
    mutationFn: () => classesApi.deleteClass(id),
    getConfirmation: () => ({
      title: t("delete.title"),
      message: hasCloudBackup
        ? t("delete.backupMessage")
        : t("delete.permanentMessage"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
      requiredText: sessionCount > 0 ? name : undefined,
    }),
    onSuccess() {
      showToast(t("delete.done"));
      navigation.popToTop();
    },
  });
}

export function useRestoreDeletedClass() {
  const { t } = useTranslation("classes");
  return useClassAction(undefined, {
    mutationFn: ({ id }) => classesApi.restoreDeletedClass(id),
    onSuccess: ({ archived }) =>
      showToast(archived ? t("restore.doneArchived") : t("restore.done")),
  });
}

export function usePurgeDeletedClass() {
  const { t } = useTranslation("classes");
  return useClassAction(undefined, {
    mutationFn: ({ id }) => classesApi.purgeDeletedClass(id),
    getConfirmation: ({ name, sessionCount }) => ({
      title: t("purge.title"),
      message: t("purge.message", { name }),
      confirmLabel: t("common:delete"),
      isDestructive: true,
      requiredText: sessionCount > 0 ? name : undefined,
    }),
    onSuccess: () => showToast(t("purge.done")),
  });
}
