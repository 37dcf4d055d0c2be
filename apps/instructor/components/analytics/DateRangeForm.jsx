import { Button, ListGroup } from "@rostrum/ui";
import max from "lodash/max";
import min from "lodash/min";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toDeviceDate, toIsoDate } from "../../utils/analytics/dates";
import DateRow from "../DateRow";

/** Moving one end past the other moves both, so the range is always valid. */
export default function DateRangeForm({ initialRange, onSubmit }) {
  const { t } = useTranslation("analytics");
  const [range, setRange] = useState(initialRange);

  function handleFromChange(date) {
    const from = toIsoDate(date);
    setRange({ from, to: max([from, range.to]) });
  }

  function handleToChange(date) {
    const to = toIsoDate(date);
    setRange({ from: min([range.from, to]), to });
  }

  return (
    <>
      <ListGroup>
        <DateRow
          mode="date"
          label={t("period.from")}
          value={toDeviceDate(range.from)}
          onChange={handleFromChange}
        />
        <DateRow
          mode="date"
          label={t("period.to")}
          value={toDeviceDate(range.to)}
          onChange={handleToChange}
        />
      </ListGroup>
      <Button label={t("period.apply")} onPress={() => onSubmit(range)} />
    </>
  );
}
