import { useNavigation } from "@react-navigation/native";
import {
  defineRequiredText,
  defineText,
  EmailField,
  Field,
  FormScreen,
  optionalEmailSchema,
  SegmentedControl,
  showToast,
  StackHeader,
  TextField,
  useForm,
} from "@rostrum/ui";
import { t as translate } from "i18next";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useClass } from "../../hooks/classes/useClasses";
import { useSaveStudent } from "../../hooks/roster/useStudentActions";
import { externalIdSchema } from "../../utils/roster/externalIdSchema";

const TIME_MULTIPLIERS = [1, 1.5, 2];

const validationSchema = object({
  name: defineRequiredText(200, () => translate("roster:editor.nameRequired")),
  externalId: externalIdSchema,
  email: optionalEmailSchema,
  username: defineText(254),
});

/** Adds a student, or edits `student`. */
export default function StudentForm({ classId, student }) {
  const { t } = useTranslation("roster");
  const navigation = useNavigation();
  const externalIdInputRef = useRef(null);
  const emailInputRef = useRef(null);
  const usernameInputRef = useRef(null);
  const { data: classRecord } = useClass(classId);
  const { mutateAsync: saveStudent } = useSaveStudent(classId, student?.id);

  const form = useForm({
    initialValues: {
      name: student?.name ?? "",
      externalId: student?.externalId ?? "",
      email: student?.email ?? "",
      username: student?.username ?? "",
      timeMultiplier: student?.timeMultiplier ?? 1,
    },
    validationSchema,
    fieldsByErrorCode: { external_id_taken: "externalId" },
    async onSubmit(fields) {
      await saveStudent({ ...fields, email: fields.email || null });
      showToast(student ? t("editor.saved") : t("editor.added"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      header={
        <StackHeader
          title={student ? t("editor.editTitle") : t("editor.addTitle")}
          subtitle={classRecord?.name}
        />
      }
      submitLabel={t("common:save")}
    >
      <TextField
        name="name"
        label={t("fields.name")}
        autoFocus={!student}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => externalIdInputRef.current.focus()}
      />
      <TextField
        ref={externalIdInputRef}
        name="externalId"
        label={t("fields.externalId")}
        hint={
          classRecord &&
          t(`editor.externalIdHint.${classRecord.externalIdType}`)
        }
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailInputRef.current.focus()}
      />
      <EmailField
        ref={emailInputRef}
        name="email"
        label={t("editor.email")}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => usernameInputRef.current.focus()}
      />
      <TextField
        ref={usernameInputRef}
        name="username"
        label={t("editor.username")}
        hint={t("editor.usernameHint")}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Field label={t("extraTime.label")} hint={t("extraTime.hint")}>
        <SegmentedControl
          label={t("extraTime.label")}
          options={TIME_MULTIPLIERS.map((timeMultiplier) => ({
            value: timeMultiplier,
            label:
              timeMultiplier === 1
                ? t("extraTime.none")
                : t("extraTime.option", { timeMultiplier }),
          }))}
          value={form.values.timeMultiplier}
          onChange={(timeMultiplier) =>
            form.setFieldValue("timeMultiplier", timeMultiplier)
          }
        />
      </Field>
    </FormScreen>
  );
}
