import {
  Button,
  confirmAction,
  FormError,
  Notice,
  PasswordField,
  QueryView,
  Screen,
  showToast,
  StackHeader,
  useForm,
} from "@rostrum/ui";
import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import DeletionSummary from "../components/DeletionSummary";
import { useDeleteAccount, useDeletionSummary } from "../hooks/useAccount";
import { passwordSchema } from "../utils/fieldSchemas";

const validationSchema = object({ password: passwordSchema });

export default function DeleteAccountScreen() {
  const { t } = useTranslation("account");
  const summaryQuery = useDeletionSummary();
  const deleteMutation = useDeleteAccount();

  const form = useForm({
    initialValues: { password: "" },
    validationSchema,
    fieldsByErrorCode: { wrong_password: "password" },
    async onSubmit(values) {
      const isConfirmed = await confirmAction({
        title: t("deletion.confirmTitle"),
        message: t("deletion.warning"),
        confirmLabel: t("deletion.confirm"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteMutation.mutateAsync(values);
      showToast(t("deletion.done"));
    },
  });

  // Pinned, so the keyboard never covers the field at the end of a long summary.
  const footer = summaryQuery.data && (
    <FormikProvider value={form}>
      <PasswordField
        name="password"
        label={t("deletion.password")}
        enterKeyHint="done"
      />
      <FormError message={form.status} />
      <Button
        variant="danger"
        label={t("deletion.action")}
        isLoading={deleteMutation.isPending}
        onPress={form.handleSubmit}
      />
    </FormikProvider>
  );

  return (
    <Screen
      header={<StackHeader title={t("deletion.title")} />}
      footer={footer}
      offlineMessage={t("deletion.offline")}
    >
      <QueryView query={summaryQuery} skeleton="card">
        {(summary) => (
          <>
            <Notice tone="warning" message={t("deletion.warning")} />
            <DeletionSummary summary={summary} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
