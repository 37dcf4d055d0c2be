import {
  Button,
  Card,
  FormError,
  getFormMessage,
  Icon,
  OptionCard,
  Screen,
  Section,
  StackHeader,
  Text,
  TextField,
} from "@rostrum/ui";
import { FormikProvider } from "formik";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { useClass } from "../../hooks/classes/useClasses";
import {
  isLinkedToOtherAccount,
  NEW_STUDENT_TARGET,
  useApprovalForm,
} from "../../hooks/roster/useApprovalForm";
import { canEditClass } from "../../utils/classes/canEditClass";
import RequestSummary from "./RequestSummary";
import StudentRow from "./StudentRow";
import StudentSearchList from "./StudentSearchList";

/** Approves `request` onto one of its matches, onto any student without an account, or as a new student. */
export default function ApprovalForm({ classId, request }) {
  const { t } = useTranslation("roster");
  const { data: classRecord } = useClass(classId);
  const form = useApprovalForm(classId, request);
  const { target } = form.values;
  const canReplaceLink = canEditClass(classRecord);
  const selectTarget = (value) => form.setFieldValue("target", value);

  function describeMatch(student) {
    const { externalId } = student;
    if (isLinkedToOtherAccount(student, request)) {
      return canReplaceLink
        ? t("review.replacesAccount", { externalId })
        : t("review.ownerReplacesAccount", { externalId });
    }
    return student.status === "removed"
      ? t("review.restoresStudent", { externalId })
      : externalId;
  }

  function renderStudent(student) {
    const isSelected = student.id === target?.id;
    return (
      <StudentRow
        student={student}
        role="radio"
        aria-checked={isSelected}
        trailing={<Icon icon={isSelected ? CircleCheck : Circle} />}
        onPress={() => selectTarget(student)}
      />
    );
  }

  const header = (
    <>
      <Card variant="subtle">
        <RequestSummary request={request} />
      </Card>
      <Section title={t("review.question")}>
        {request.matches.map((student) => (
          <OptionCard
            key={student.id}
            title={student.name}
            description={describeMatch(student)}
            isSelected={student.id === target?.id}
            isDisabled={
              isLinkedToOtherAccount(student, request) && !canReplaceLink
            }
            onPress={() => selectTarget(student)}
          />
        ))}
        <OptionCard
          title={t("review.newStudent")}
          description={t("review.newStudentHint")}
          isSelected={target === NEW_STUDENT_TARGET}
          onPress={() => selectTarget(NEW_STUDENT_TARGET)}
        />
        {target === NEW_STUDENT_TARGET && (
          <TextField
            name="externalId"
            label={t("fields.externalId")}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
          />
        )}
      </Section>
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen
        header={
          <StackHeader title={t("review.title")} subtitle={request.name} />
        }
        offlineMessage={t("common:offlineFormBanner")}
        footer={
          <>
            <FormError message={getFormMessage(form)} />
            {target?.id && (
              <Text variant="caption" align="center" numberOfLines={2}>
                {t("review.selected", { name: target.name })}
              </Text>
            )}
            <Button
              label={t("requests.approve")}
              isDisabled={target === null}
              isLoading={form.isSubmitting}
              onPress={form.handleSubmit}
            />
          </>
        }
      >
        <StudentSearchList
          classId={classId}
          isUnlinkedOnly
          header={header}
          title={t("review.otherStudents")}
          renderStudent={renderStudent}
        />
      </Screen>
    </FormikProvider>
  );
}
