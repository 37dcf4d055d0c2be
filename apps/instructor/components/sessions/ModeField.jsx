import { Field, SegmentedControl } from "@rostrum/ui";
import { useField } from "formik";
import { useTranslation } from "react-i18next";

const MODES = ["in_class", "online", "hybrid"];

export default function ModeField({ name, label }) {
  const { t } = useTranslation("sessions");
  const [{ value }, , { setValue }] = useField(name);

  return (
    <Field label={label} hint={t(`modeHints.${value}`)}>
      <SegmentedControl
        label={label}
        options={MODES.map((mode) => ({
          value: mode,
          label: t(`common:mode.${mode}`),
        }))}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
}
