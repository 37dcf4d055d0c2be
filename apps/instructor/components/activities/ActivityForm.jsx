import { useNavigation } from "@react-navigation/native";
import {
  Field,
  FormScreen,
  SegmentedControl,
  showToast,
  TextField,
  useForm,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useCreatePost } from "../../hooks/community/usePostPublishing";
import { useSaveActivity } from "../../hooks/library/useActivities";
import {
  activityFormSchema,
  getActivityBody,
  getActivityFormValues,
} from "../../utils/activities/activityForm";
import {
  confirmPublicKeys,
  confirmWithdrawal,
} from "../../utils/community/confirmations";
import ActivityQuestionsField from "./ActivityQuestionsField";
import ActivitySettingsFields from "./ActivitySettingsFields";

const KINDS = ["quiz", "poll"];

/** A draft gets its post when it is published, and a change of class makes an activity a draft again. */
function needsPost(activity, { isPublic, classId }) {
  const isPublished =
    activity.state !== "draft" && classId === activity.classId;
  return isPublic && isPublished && activity.postId === null;
}

/** Edits `activity`, or creates a draft in `defaultClassId` when it is undefined. */
export default function ActivityForm({ activity, defaultClassId, header }) {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const saveMutation = useSaveActivity(activity?.id);
  const createPostMutation = useCreatePost();

  async function createDraft(values) {
    const { id } = await saveMutation.mutateAsync(getActivityBody(values));
    navigation.replace("Activity", { activityId: id });
    showToast(t("editor.draftSaved"));
  }

  async function saveChanges(values) {
    const withdrawsPost = activity.postId !== null && !values.isPublic;
    if (withdrawsPost && !(await confirmWithdrawal())) return;
    const createsPost = needsPost(activity, values);
    if (createsPost && !(await confirmPublicKeys())) return;

    await saveMutation.mutateAsync(getActivityBody(values));
    if (createsPost) {
      await createPostMutation.mutateAsync({
        activityId: activity.id,
        category: values.category,
      });
    }
    navigation.goBack();
    showToast(t("editor.saved"));
  }

  const form = useForm({
    initialValues: getActivityFormValues(activity, defaultClassId),
    validationSchema: activityFormSchema,
    onSubmit: activity ? saveChanges : createDraft,
  });

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel={activity ? t("common:save") : t("editor.saveDraft")}
    >
      <Field hint={t(`editor.kindHint.${form.values.kind}`)}>
        <SegmentedControl
          label={t("editor.kind")}
          options={KINDS.map((kind) => ({
            value: kind,
            label: t(`common:activityKind.${kind}`),
          }))}
          value={form.values.kind}
          onChange={(kind) => form.setFieldValue("kind", kind)}
        />
      </Field>
      <TextField
        name="title"
        label={t("editor.titleField")}
        placeholder={t("editor.titlePlaceholder")}
        enterKeyHint="done"
      />
      <ActivityQuestionsField />
      <ActivitySettingsFields isClassLocked={activity?.runCount > 0} />
    </FormScreen>
  );
}
