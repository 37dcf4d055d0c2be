import { Chip, Field, TextField } from "@rostrum/ui";
import { useField } from "formik";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useQuestionTags } from "../../hooks/library/useQuestions";
import { splitTags } from "../../utils/questions/questionForm";
import ChipRow from "../ChipRow";

const MAX_SUGGESTIONS = 6;

export default function TagsField() {
  const { t } = useTranslation("questions");
  const [{ value }, , { setValue }] = useField("tagsText");
  const tagCounts = useQuestionTags().data?.items ?? [];

  const tags = splitTags(value.toLowerCase());
  const suggestions = tagCounts
    .filter(({ tag }) => !tags.includes(tag))
    .slice(0, MAX_SUGGESTIONS);

  return (
    <Field>
      <TextField
        name="tagsText"
        label={t("editor.tags")}
        placeholder={t("editor.tagsPlaceholder")}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <ChipRow>
        {suggestions.map(({ tag }) => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={t("editor.addTag", { tag })}
            trailingIcon={Plus}
            onPress={() => setValue([...tags, tag].join(", "))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
