import { Field, IconButton, Input } from "@rostrum/ui";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useTranslation } from "react-i18next";

/** `form` is a `useCommentForm` result. */
export default function CommentComposer({ form }) {
  const { t } = useTranslation("community");
  const isEmpty = form.values.body.trim() === "";
  const error = isEmpty ? undefined : (form.errors.body ?? form.status);

  return (
    <Field error={error} hint={isEmpty ? undefined : t("comments.hint")}>
      <Input
        label={t("comments.write")}
        placeholder={t("comments.write")}
        value={form.values.body}
        onChangeText={form.handleChange("body")}
        isInvalid={Boolean(error)}
        multiline
        isCompact
        trailing={
          <IconButton
            icon={SendHorizontal}
            label={t("comments.send")}
            isDisabled={isEmpty || form.isSubmitting}
            onPress={form.handleSubmit}
          />
        }
      />
    </Field>
  );
}
