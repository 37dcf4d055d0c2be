import { useNavigation } from "@react-navigation/native";
import {
  defineRequiredText,
  defineText,
  FormScreen,
  Notice,
  showToast,
  StackHeader,
  TextField,
  useForm,
} from "@rostrum/ui";
import { t as translate } from "i18next";
import Globe from "lucide-react-native/icons/globe";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useSaveClass } from "../../hooks/classes/useClassActions";
import {
  describeClassTimeZone,
  getDeviceTimeZone,
} from "../../utils/classes/timeZones";
import ModeField from "../sessions/ModeField";

const validationSchema = object({
  name: defineRequiredText(200, () => translate("classes:editor.nameRequired")),
  term: defineText(200),
});

/** Creates a class, or edits `classRecord`. `children` follow the fields. */
export default function ClassForm({ classRecord, canDiscard, children }) {
  const { t } = useTranslation("classes");
  const navigation = useNavigation();
  const termInputRef = useRef(null);
  const { mutateAsync: saveClass } = useSaveClass(classRecord?.id);
  const [deviceTimeZone] = useState(getDeviceTimeZone);

  const form = useForm({
    initialValues: {
      name: classRecord?.name ?? "",
      term: classRecord?.term ?? "",
      defaultMode: classRecord?.defaultMode ?? "in_class",
      timeZone: classRecord?.timeZone ?? deviceTimeZone,
    },
    validationSchema,
    async onSubmit(fields) {
      const { id } = await saveClass(fields);
      showToast(classRecord ? t("editor.saved") : t("editor.created"));
      if (classRecord) navigation.goBack();
      else navigation.replace("Class", { classId: id });
    },
  });
  const { timeZone } = form.values;

  return (
    <FormScreen
      form={form}
      header={
        <StackHeader
          title={classRecord ? t("editor.editTitle") : t("newClass")}
        />
      }
      submitLabel={classRecord ? t("common:save") : t("editor.create")}
      canDiscard={canDiscard}
    >
      <TextField
        name="name"
        label={t("editor.name")}
        placeholder={t("editor.namePlaceholder")}
        autoFocus={!classRecord}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => termInputRef.current.focus()}
      />
      <TextField
        ref={termInputRef}
        name="term"
        label={t("editor.term")}
        placeholder={t("editor.termPlaceholder")}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ModeField name="defaultMode" label={t("editor.mode")} />
      {timeZone !== deviceTimeZone && (
        <Notice
          icon={Globe}
          message={describeClassTimeZone(timeZone)}
          action={{
            label: t("editor.useDeviceTimeZone"),
            onPress: () => form.setFieldValue("timeZone", deviceTimeZone),
          }}
        />
      )}
      {children}
    </FormScreen>
  );
}
