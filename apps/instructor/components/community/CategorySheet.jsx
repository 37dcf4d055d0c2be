import { Sheet } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { getCategoryOptions } from "../../utils/community/categories";
import ChipSelect from "../ChipSelect";

/** `ref` is a ref object. `onSelect` runs after the sheet has closed. */
export default function CategorySheet({ ref, value, onSelect }) {
  const { t } = useTranslation("community");

  async function handleChange(category) {
    await ref.current.close();
    onSelect(category);
  }

  return (
    <Sheet ref={ref} title={t("chooseCategory")}>
      <ChipSelect
        label={t("categoryPrompt")}
        options={getCategoryOptions()}
        value={value}
        onChange={handleChange}
      />
    </Sheet>
  );
}
