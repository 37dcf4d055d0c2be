import {
  defineCode,
  FormScreen,
  showToast,
  StackHeader,
  Text,
  TextField,
  useForm,
} from "@rostrum/ui";
import { t as translate } from "i18next";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useRedeemInvite } from "../../hooks/staff/useAssistants";

const INVITE_CODE_LENGTH = 8;

const validationSchema = object({
  code: defineCode(INVITE_CODE_LENGTH, () =>
    translate("staff:join.codeInvalid"),
  ),
});

export default function AssistantJoinScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const { mutateAsync: redeemInvite } = useRedeemInvite();

  const form = useForm({
    initialValues: { code: "" },
    validationSchema,
    fieldsByErrorCode: {
      invite_not_found: "code",
      is_class_owner: "code",
      class_not_joinable: "code",
    },
    async onSubmit(body) {
      const { id, ownerName } = await redeemInvite(body);
      showToast(t("join.done", { ownerName }));
      navigation.replace("Class", { classId: id });
    },
  });

  return (
    <FormScreen
      form={form}
      header={<StackHeader title={t("join.title")} />}
      submitLabel={t("join.submit")}
    >
      <Text color="muted">{t("join.instructions")}</Text>
      <TextField
        name="code"
        label={t("join.code")}
        isCode
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
