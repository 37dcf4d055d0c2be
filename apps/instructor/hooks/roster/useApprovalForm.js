import { useNavigation } from "@react-navigation/native";
import { confirmAction, showToast, useForm } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { externalIdSchema } from "../../utils/roster/externalIdSchema";
import { useApproveRequest } from "./useEnrollmentRequests";

export const NEW_STUDENT_TARGET = "new";

const validationSchema = object({
  externalId: string().when("target", {
    is: NEW_STUDENT_TARGET,
    then: () => externalIdSchema,
  }),
});

export function isLinkedToOtherAccount(student, request) {
  return student.accountId !== null && student.accountId !== request.accountId;
}

/** The form's `target` is a roster row, `NEW_STUDENT_TARGET`, or `null` until the instructor chooses. */
export function useApprovalForm(classId, request) {
  const { t } = useTranslation("roster");
  const navigation = useNavigation();
  const { mutateAsync: approveRequest } = useApproveRequest(
    classId,
    request.id,
  );

  function confirmReplacement({ name }) {
    return confirmAction({
      title: t("review.replaceTitle"),
      message: t("review.replaceMessage", { name, email: request.email }),
      confirmLabel: t("review.replaceConfirm"),
      isDestructive: true,
    });
  }

  return useForm({
    initialValues: {
      target: null,
      externalId: request.externalId ?? request.email,
    },
    validationSchema,
    fieldsByErrorCode: { external_id_taken: "externalId" },
    async onSubmit({ target, externalId }) {
      const body =
        target === NEW_STUDENT_TARGET
          ? { externalId }
          : {
              studentId: target.id,
              replaceLink: isLinkedToOtherAccount(target, request),
            };
      if (body.replaceLink && !(await confirmReplacement(target))) return;
      const { name } = await approveRequest(body);
      showToast(t("requests.approved", { name }));
      navigation.goBack();
    },
  });
}
