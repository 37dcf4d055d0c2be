import { useServices, useSignedInAccount } from "@rostrum/account";
import {
  defineCode,
  defineText,
  FormScreen,
  showToast,
  StackHeader,
  TextField,
  useForm,
} from "@rostrum/ui";
import { t as translate } from "i18next";
import IdCard from "lucide-react-native/icons/id-card";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useJoinClass } from "../../hooks/classes/useEnrollments";

const JOIN_CODE_LENGTH = 6;
const MAX_EXTERNAL_ID_LENGTH = 254;

const validationSchema = object({
  joinCode: defineCode(JOIN_CODE_LENGTH, () =>
    translate("classes:join.codeInvalid"),
  ),
  externalId: defineText(MAX_EXTERNAL_ID_LENGTH),
});

/** `joinCode` is passed through the class screen's params, so that correcting an ID needs no retyping. */
export default function JoinClassScreen({ navigation, route }) {
  const { t } = useTranslation("classes");
  const { haptics } = useServices();
  const account = useSignedInAccount();
  const externalIdInputRef = useRef(null);
  const { mutateAsync: joinClass } = useJoinClass();
  const joinCode = route.params?.joinCode ?? "";

  const form = useForm({
    initialValues: { joinCode, externalId: "" },
    validationSchema,
    fieldsByErrorCode: {
      join_code_not_found: "joinCode",
      class_not_joinable: "joinCode",
    },
    async onSubmit(body) {
      const { classId, className, status } = await joinClass(body);
      haptics.notifySuccess();
      showToast(t(`joined.${status}`, { className }));
      navigation.replace("Class", { classId, joinCode: body.joinCode });
    },
  });

  return (
    <FormScreen
      form={form}
      header={<StackHeader title={t("join.title")} />}
      submitLabel={t("join.submit")}
    >
      <TextField
        name="joinCode"
        label={t("join.code")}
        hint={t("join.codeHint")}
        isCode
        autoFocus={joinCode === ""}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => externalIdInputRef.current.focus()}
      />
      <TextField
        ref={externalIdInputRef}
        name="externalId"
        label={t("join.externalId")}
        hint={t("join.externalIdHint", { email: account.email })}
        icon={IdCard}
        autoFocus={joinCode !== ""}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
