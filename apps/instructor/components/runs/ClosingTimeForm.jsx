import { Button, FormError, useForm } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useUpdateRun } from "../../hooks/runs/useRun";
import ClosingTimeField from "./ClosingTimeField";

export default function ClosingTimeForm({ run, onSaved }) {
  const { t } = useTranslation("common");
  const updateMutation = useUpdateRun(run.id);
  const form = useForm({
    initialValues: { closesAt: new Date(run.closesAt) },
    fieldsByErrorCode: { closing_time_passed: "closesAt" },
    async onSubmit({ closesAt }) {
      await updateMutation.mutateAsync({ closesAt: closesAt.toISOString() });
      onSaved();
    },
  });

  return (
    <>
      <ClosingTimeField form={form} />
      <FormError message={form.status} />
      <Button
        label={t("save")}
        isLoading={form.isSubmitting}
        onPress={form.handleSubmit}
      />
    </>
  );
}
