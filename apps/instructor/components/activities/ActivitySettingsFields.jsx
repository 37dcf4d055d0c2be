import {
  Field,
  ListGroup,
  ListRow,
  Section,
  SwitchRow,
  TextField,
} from "@rostrum/ui";
import { useFormikContext } from "formik";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useClasses } from "../../hooks/classes/useClasses";
import CategorySheet from "../community/CategorySheet";
import ClassChoiceSheet from "./ClassChoiceSheet";

/** `isClassLocked` is true once the activity has run in its class. */
export default function ActivitySettingsFields({ isClassLocked }) {
  const { t } = useTranslation("activities");
  const { values, errors, submitCount, setFieldValue } = useFormikContext();
  const classSheetRef = useRef(null);
  const categorySheetRef = useRef(null);
  const classRecord = useClasses().data?.items.find(
    ({ id }) => id === values.classId,
  );
  const className = values.classId ? classRecord?.name : t("noClass");
  const nonPublicHint = values.classId
    ? t("editor.classOnly")
    : t("editor.private");

  return (
    <Section title={t("editor.settings")}>
      <TextField
        name="secondsPerQuestion"
        label={t("editor.seconds")}
        hint={t("editor.secondsHint")}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={3}
        selectTextOnFocus
      />
      <Field error={submitCount > 0 && errors.category}>
        <ListGroup>
          <ListRow
            title={t("editor.class")}
            subtitle={
              isClassLocked ? t("editor.classLocked", { className }) : className
            }
            onPress={
              isClassLocked ? undefined : () => classSheetRef.current.open()
            }
          />
          <SwitchRow
            label={t("checkedInOnly")}
            description={t("editor.checkedInOnlyHint")}
            value={values.checkedInOnly}
            onChange={(value) => setFieldValue("checkedInOnly", value)}
          />
          <SwitchRow
            label={t("editor.public")}
            description={
              values.isPublic ? t("editor.publicHint") : nonPublicHint
            }
            value={values.isPublic}
            onChange={(value) => setFieldValue("isPublic", value)}
          />
          {values.isPublic && (
            <ListRow
              title={t("editor.category")}
              subtitle={
                values.category
                  ? t(`community:categories.${values.category}`)
                  : t("editor.noCategory")
              }
              onPress={() => categorySheetRef.current.open()}
            />
          )}
        </ListGroup>
      </Field>
      <ClassChoiceSheet
        ref={classSheetRef}
        title={t("chooseClass")}
        selectedId={values.classId}
        onSelect={(classId) => setFieldValue("classId", classId)}
      />
      <CategorySheet
        ref={categorySheetRef}
        value={values.category}
        onSelect={(category) => setFieldValue("category", category)}
      />
    </Section>
  );
}
