import {
  defineRequiredText,
  useDiscardConfirmation,
  useForm,
} from "@rostrum/ui";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { Keyboard } from "react-native";
import { object } from "yup";
import { useCreateComment } from "./useComments";

const validationSchema = object({ body: defineRequiredText(1000) });

export function useCommentForm(postId) {
  // The ID changes only after a success, so a retry cannot post the comment twice.
  const [id, setId] = useState(() => randomUUID());
  const creation = useCreateComment(postId);
  const form = useForm({
    initialValues: { body: "" },
    validationSchema,
    async onSubmit({ body }, { resetForm }) {
      await creation.mutateAsync({ id, body });
      setId(randomUUID());
      resetForm();
      Keyboard.dismiss();
    },
  });
  useDiscardConfirmation(form.dirty && !form.isSubmitting);
  return form;
}
