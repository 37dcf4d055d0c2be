import { getServerTimeMs } from "@rostrum/api";
import { Field, ListGroup } from "@rostrum/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import DateRow from "../DateRow";

/** Edits the `closesAt` value, a `Date`, of `form`. */
export default function ClosingTimeField({ form }) {
  const { t } = useTranslation("runs");
  const [now] = useState(() => new Date(getServerTimeMs()));
  const pickerProps = {
    value: form.values.closesAt,
    onChange: (closesAt) => form.setFieldValue("closesAt", closesAt),
  };

  return (
    <Field error={form.errors.closesAt}>
      <ListGroup>
        <DateRow
          {...pickerProps}
          mode="date"
          label={t("selfPaced.closingDate")}
          minimumDate={now}
        />
        <DateRow
          {...pickerProps}
          mode="time"
          label={t("selfPaced.closingTime")}
        />
      </ListGroup>
    </Field>
  );
}
