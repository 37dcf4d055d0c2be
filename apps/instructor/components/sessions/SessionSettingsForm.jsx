import { useNavigation } from "@react-navigation/native";
import { FormScreen, showToast, useForm } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useUpdateSession } from "../../hooks/sessions/useSessions";
import LateThresholdField, { lateAfterMinSchema } from "./LateThresholdField";
import ModeField from "./ModeField";

const validationSchema = object({ lateAfterMin: lateAfterMinSchema });

export default function SessionSettingsForm({ header, session }) {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const updateMutation = useUpdateSession(session.id);

  const form = useForm({
    initialValues: {
      mode: session.mode,
      lateAfterMin: String(session.lateAfterMin),
    },
    validationSchema,
    async onSubmit(values) {
      await updateMutation.mutateAsync(values);
      navigation.goBack();
      showToast(t("settings.saved"));
    },
  });

  return (
    <FormScreen form={form} header={header} submitLabel={t("common:save")}>
      {session.state === "live" && <ModeField name="mode" label={t("mode")} />}
      <LateThresholdField hint={t("threshold.changeHint")} />
    </FormScreen>
  );
}
