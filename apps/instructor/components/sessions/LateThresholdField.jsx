import { TextField } from "@rostrum/ui";
import { t as translate } from "i18next";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { number } from "yup";

const MAX_MINUTES = 720;

const getMessage = () =>
  translate("sessions:threshold.invalid", { max: MAX_MINUTES });

export const lateAfterMinSchema = number()
  .typeError(getMessage)
  .required(getMessage)
  .integer(getMessage)
  .min(0, getMessage)
  .max(MAX_MINUTES, getMessage);

export default function LateThresholdField({ hint }) {
  const { t } = useTranslation("sessions");

  return (
    <TextField
      name="lateAfterMin"
      label={t("threshold.label")}
      hint={hint}
      icon={Timer}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
    />
  );
}
