import {
  displayNameSchema,
  useSignedInAccount,
  useUpdateAccount,
} from "@rostrum/account";
import {
  defineText,
  FormScreen,
  PlaceholderScreen,
  showToast,
  StackHeader,
  Text,
  TextField,
  useForm,
} from "@rostrum/ui";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useProfile } from "../../hooks/community/useProfiles";

const validationSchema = object({
  displayName: displayNameSchema,
  institution: defineText(200),
  bio: defineText(500),
});

export default function ProfileEditorScreen({ navigation }) {
  const { t } = useTranslation("community");
  const institutionInputRef = useRef(null);
  const bioInputRef = useRef(null);
  const query = useProfile(useSignedInAccount().id);
  const updateMutation = useUpdateAccount();
  const profile = query.data;
  const form = useForm({
    initialValues: {
      displayName: profile?.displayName ?? "",
      institution: profile?.institution ?? "",
      bio: profile?.bio ?? "",
    },
    validationSchema,
    async onSubmit(values) {
      await updateMutation.mutateAsync(values);
      navigation.goBack();
      showToast(t("profile.saved"));
    },
  });
  const header = <StackHeader title={t("profile.edit")} />;

  if (!profile) {
    return <PlaceholderScreen skeleton="form" header={header} query={query} />;
  }
  return (
    <FormScreen form={form} header={header} submitLabel={t("common:save")}>
      <TextField
        name="displayName"
        label={t("profile.name")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => institutionInputRef.current.focus()}
      />
      <TextField
        ref={institutionInputRef}
        name="institution"
        label={t("profile.institution")}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bioInputRef.current.focus()}
      />
      <TextField
        ref={bioInputRef}
        name="bio"
        label={t("profile.bio")}
        placeholder={t("profile.bioPlaceholder")}
        multiline
      />
      <Text variant="caption">{t("profile.editNote")}</Text>
    </FormScreen>
  );
}
