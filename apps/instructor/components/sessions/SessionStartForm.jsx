import { useNavigation } from "@react-navigation/native";
import { useGeneratedId } from "@rostrum/api";
import {
  Field,
  FormScreen,
  joinDetails,
  Notice,
  OptionCard,
  theme,
  useForm,
  useIsOnline,
} from "@rostrum/ui";
import { t as translate } from "i18next";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { object, string } from "yup";
import { useStartSession } from "../../hooks/sessions/useSessions";
import LateThresholdField, { lateAfterMinSchema } from "./LateThresholdField";
import LinkedActivityField from "./LinkedActivityField";
import ModeField from "./ModeField";

const validationSchema = object({
  classId: string().required(() => translate("sessions:start.classRequired")),
  lateAfterMin: lateAfterMinSchema,
});

function getClassValues(classRecord) {
  return {
    classId: classRecord?.id ?? null,
    mode: classRecord?.defaultMode ?? "in_class",
    activityId: null,
  };
}

/** With several `classes`, none is preselected, so that a session never starts in an unchosen class. */
export default function SessionStartForm({ header, classes }) {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const id = useGeneratedId();
  const startMutation = useStartSession();

  const form = useForm({
    initialValues: {
      ...getClassValues(classes.length === 1 ? classes[0] : undefined),
      lateAfterMin: "10",
    },
    validationSchema,
    async onSubmit(values) {
      const session = await startMutation.mutateAsync({ id, ...values });
      navigation.replace("LiveSession", { sessionId: session.id });
    },
  });
  const selectedClass = classes.find(
    (classRecord) => classRecord.id === form.values.classId,
  );
  const isLive = Boolean(selectedClass?.liveSession) && !form.isSubmitting;

  return (
    <FormScreen
      form={form}
      header={header}
      canDiscard
      offlineMessage={t("common:liveNeedsConnection")}
      submitLabel={isLive ? t("start.resume") : t("start.submit")}
      submitIcon={QrCode}
      isSubmitDisabled={!isOnline}
    >
      <Field
        label={t("start.class")}
        error={form.touched.classId && form.errors.classId}
      >
        <View
          role="radiogroup"
          aria-label={t("start.class")}
          style={styles.classes}
        >
          {classes.map((classRecord) => (
            <OptionCard
              key={classRecord.id}
              title={classRecord.name}
              description={joinDetails(
                classRecord.term,
                t("common:studentCount", { count: classRecord.studentCount }),
              )}
              isSelected={classRecord === selectedClass}
              onPress={() =>
                form.setValues({
                  ...form.values,
                  ...getClassValues(classRecord),
                })
              }
            />
          ))}
        </View>
      </Field>
      {isLive ? (
        <Notice message={t("errors.session_already_live")} />
      ) : (
        <>
          {selectedClass?.studentCount === 0 && (
            <Notice message={t("start.emptyRoster")} />
          )}
          <ModeField name="mode" label={t("mode")} />
          <LateThresholdField hint={t("threshold.startHint")} />
          <LinkedActivityField classId={selectedClass?.id} />
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  classes: { gap: theme.spacing.sm },
});
