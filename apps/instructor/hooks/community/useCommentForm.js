import { useIdempotentCreate } from "@rostrum/api";
import {
  defineRequiredText,
  useDiscardConfirmation,
  useForm,
} from "@rostrum/ui";
import { Keyboard } from "react-native";
import { object } from "yup";
import { useCreateComment } from "./useComments";

const validationSchema = object({ body: defineRequiredText(1000) });

export function useCommentForm(postId) {
  const { mutateAsync } = useCreateComment(postId);
  const createComment = useIdempotentCreate((body, id) =>
    mutateAsync({ id, body }),
  );
  const form = useForm({
    initialValues: { body: "" },
    validationSchema,
    async onSubmit({ body }, { resetForm }) {
      await createComment(body);
      resetForm();
      Keyboard.dismiss();
    },
  });
  useDiscardConfirmation(form.dirty && !form.isSubmitting);
  return form;
}
