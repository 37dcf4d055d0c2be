import { useField } from "formik";
import Field from "./Field";
import Input from "./Input";

/** A labeled `Input` bound to the Formik field `name`. */
export default function TextField({
  name,
  label,
  labelAction,
  hint,
  ...inputProps
}) {
  const [field, meta, helpers] = useField(name);
  const error = meta.touched ? meta.error : undefined;

  // An untouched empty field is reported on submit, so leaving it does not shift the layout under a tap.
  function handleBlur() {
    if (field.value !== "") helpers.setTouched(true, false);
  }

  return (
    <Field label={label} labelAction={labelAction} hint={hint} error={error}>
      <Input
        label={label}
        value={field.value}
        onChangeText={(text) => helpers.setValue(text)}
        onBlur={handleBlur}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
