import { FormScreen, showToast, StackHeader, useForm } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import NameField from "../components/NameField";
import { useUpdateAccount } from "../hooks/useAccount";
import { useSignedInAccount } from "../hooks/useSignedInAccount";
import { displayNameSchema } from "../utils/fieldSchemas";

const validationSchema = object({ displayName: displayNameSchema });

export default function EditNameScreen({ navigation }) {
  const { t } = useTranslation("account");
  const { displayName } = useSignedInAccount();
  const updateMutation = useUpdateAccount();

  const form = useForm({
    initialValues: { displayName },
    validationSchema,
    async onSubmit(values) {
      await updateMutation.mutateAsync(values);
      showToast(t("editName.done"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      header={<StackHeader title={t("editName.title")} />}
      submitLabel={t("common:save")}
    >
      <NameField
        hint={t("editName.hint")}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
