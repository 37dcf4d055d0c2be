import { useGeneratedId } from "@rostrum/api";
import {
  Field,
  FormScreen,
  ListGroup,
  SegmentedControl,
  StackHeader,
  useForm,
} from "@rostrum/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import DateRow from "../../components/DateRow";
import { useClass } from "../../hooks/classes/useClasses";
import { useRecordPastSession } from "../../hooks/sessions/useSessions";
import {
  describeClassTimeZone,
  getDeviceTimeZone,
} from "../../utils/classes/timeZones";

const INITIAL_STATUSES = ["present", "absent"];

function getPreviousHour(now) {
  const previousHour = new Date(now);
  previousHour.setHours(now.getHours() - 1, 0, 0, 0);
  return previousHour;
}

export default function PastSessionScreen({ navigation, route }) {
  const { classId } = route.params;
  const { t } = useTranslation("sessions");
  const [now] = useState(() => new Date());
  const id = useGeneratedId();
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  const { name: className, timeZone = deviceTimeZone } =
    useClass(classId).data ?? {};
  const recordMutation = useRecordPastSession(classId);

  const form = useForm({
    initialValues: {
      startedAt: getPreviousHour(now),
      initialStatus: "present",
    },
    fieldsByErrorCode: { start_in_future: "startedAt" },
    async onSubmit({ startedAt, initialStatus }) {
      const session = await recordMutation.mutateAsync({
        id,
        initialStatus,
        startedAt: startedAt.toISOString(),
      });
      navigation.replace("SessionResults", { sessionId: session.id });
    },
  });
  const pickerProps = {
    value: form.values.startedAt,
    timeZone,
    onChange: (date) => form.setFieldValue("startedAt", date),
  };

  return (
    <FormScreen
      form={form}
      header={<StackHeader title={t("past.title")} subtitle={className} />}
      submitLabel={t("past.submit")}
    >
      <Field
        label={t("past.when")}
        hint={
          timeZone === deviceTimeZone
            ? undefined
            : describeClassTimeZone(timeZone)
        }
        error={form.errors.startedAt}
      >
        <ListGroup>
          <DateRow
            label={t("past.date")}
            mode="date"
            maximumDate={now}
            {...pickerProps}
          />
          <DateRow label={t("past.time")} mode="time" {...pickerProps} />
        </ListGroup>
      </Field>
      <Field label={t("past.initialStatus")} hint={t("past.initialStatusHint")}>
        <SegmentedControl
          label={t("past.initialStatus")}
          options={INITIAL_STATUSES.map((status) => ({
            value: status,
            label: t(`common:status.${status}`),
          }))}
          value={form.values.initialStatus}
          onChange={(status) => form.setFieldValue("initialStatus", status)}
        />
      </Field>
    </FormScreen>
  );
}
