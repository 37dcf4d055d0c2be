import { useFormik } from "formik";
import isEqual from "lodash/isEqual";
import { useEffect, useRef } from "react";
import { getErrorMessage } from "../utils/getErrorMessage";

/**
 * `useFormik` with shared failure handling. `onSubmit` receives the values cast by `validationSchema`.
 * When it rejects, the message goes to the field that `fieldsByErrorCode` names, otherwise to
 * `form.status`. A submit during another submit is ignored. New `initialValues`, such as a refetch
 * of cached data, replace the form's values only when that discards no change by the user.
 */
export function useForm({
  onSubmit,
  validationSchema,
  fieldsByErrorCode = {},
  ...formikOptions
}) {
  const submissionRef = useRef(null);

  async function submitValues(values, helpers) {
    helpers.setStatus(undefined);
    try {
      await onSubmit(
        validationSchema?.cast(values, { assert: false }) ?? values,
        helpers,
      );
    } catch (error) {
      const fieldName = fieldsByErrorCode[error.code];
      if (fieldName) helpers.setFieldError(fieldName, getErrorMessage(error));
      else helpers.setStatus(getErrorMessage(error));
    }
  }

  const form = useFormik({
    ...formikOptions,
    validationSchema,
    async onSubmit(values, helpers) {
      submissionRef.current ??= submitValues(values, helpers);
      await submissionRef.current;
      submissionRef.current = null;
    },
  });

  const { initialValues } = formikOptions;
  const { resetForm } = form;
  const shouldReset =
    (!form.dirty || isEqual(initialValues, form.values)) &&
    !form.isSubmitting &&
    !isEqual(initialValues, form.initialValues);
  useEffect(() => {
    if (shouldReset) resetForm({ values: initialValues });
  }, [shouldReset, resetForm, initialValues]);

  return form;
}
