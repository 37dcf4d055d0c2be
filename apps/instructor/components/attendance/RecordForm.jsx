import { useNavigation } from "@react-navigation/native";
import {
  defineText,
  Field,
  FormScreen,
  showErrorToast,
  showToast,
  TextButton,
  TextField,
  useForm,
} from "@rostrum/ui";
import { t as translate } from "i18next";
import Eraser from "lucide-react-native/icons/eraser";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { queueManualMark } from "../../hooks/attendance/useAttendance";
import RecordHistory from "./RecordHistory";
import RecordSummary from "./RecordSummary";
import StatusPicker from "./StatusPicker";

const validationSchema = object({
  status: string().required(() =>
    translate("attendance:record.statusRequired"),
  ),
  note: defineText(200),
});

export default function RecordForm({ header, session, record }) {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const { status } = record;
  const note = record.note ?? "";

  const form = useForm({
    initialValues: { status, note },
    validationSchema,
    async onSubmit(values) {
      // Saving unchanged values would turn a check-in into a manual mark.
      if (values.status !== status || values.note !== note) {
        await queueManualMark({ sessionId: session.id, record, ...values });
        showToast(
          t("history.marked", { to: t(`common:status.${values.status}`) }),
        );
      }
      navigation.goBack();
    },
  });

  async function handleClear() {
    form.resetForm();
    try {
      await queueManualMark({ sessionId: session.id, record, status: null });
      showToast(t("record.cleared"));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <FormScreen
      form={form}
      header={header}
      offlineMessage={t("offlineBanner")}
      submitLabel={t("common:save")}
    >
      <RecordSummary session={session} record={record} />
      <Field
        label={t("record.status")}
        error={form.touched.status && form.errors.status}
      >
        <StatusPicker
          label={t("record.status")}
          value={form.values.status}
          onChange={(value) => form.setFieldValue("status", value)}
        />
      </Field>
      <TextField
        name="note"
        label={t("record.note")}
        hint={t("record.noteHint")}
        enterKeyHint="done"
      />
      {record.method === "manual" && (
        <TextButton
          icon={Eraser}
          label={t("record.clear")}
          onPress={handleClear}
        />
      )}
      <RecordHistory session={session} studentId={record.studentId} />
    </FormScreen>
  );
}
