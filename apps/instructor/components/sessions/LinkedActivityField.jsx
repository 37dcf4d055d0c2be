import {
  describeActivity,
  Field,
  ListGroup,
  ListRow,
  MenuSheet,
} from "@rostrum/ui";
import { useField } from "formik";
import Zap from "lucide-react-native/icons/zap";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useClassActivities } from "../../hooks/library/useActivities";

/** Renders nothing when the class has no published activity. */
export default function LinkedActivityField({ classId }) {
  const { t } = useTranslation("sessions");
  const sheetRef = useRef(null);
  const [{ value }, , { setValue }] = useField("activityId");
  const activities =
    useClassActivities(classId).data?.items.filter(
      (activity) => activity.state !== "draft",
    ) ?? [];
  if (activities.length === 0) return null;

  const options = [
    { id: null, label: t("start.noActivity") },
    ...activities.map(({ id, title, kind, questionIds }) => ({
      id,
      label: title,
      description: describeActivity(kind, questionIds.length),
    })),
  ];
  const selectedOption =
    options.find((option) => option.id === value) ?? options[0];

  return (
    <>
      <Field label={t("start.activity")} hint={t("start.activityHint")}>
        <ListGroup>
          <ListRow
            icon={Zap}
            title={selectedOption.label}
            subtitle={selectedOption.description}
            onPress={() => sheetRef.current.open()}
          />
        </ListGroup>
      </Field>
      <MenuSheet
        ref={sheetRef}
        title={t("start.chooseActivity")}
        items={options.map((option) => ({
          ...option,
          isSelected: option === selectedOption,
          onPress: () => setValue(option.id),
        }))}
      />
    </>
  );
}
