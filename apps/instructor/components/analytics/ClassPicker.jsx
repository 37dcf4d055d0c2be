import { Chip, joinDetails, MenuSheet } from "@rostrum/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

export default function ClassPicker({ classes, selectedClass, onSelect }) {
  const { t } = useTranslation("analytics");
  const menuRef = useRef(null);

  return (
    <>
      <Chip
        isSelected
        label={selectedClass.name}
        accessibilityLabel={t("classPicker.label", {
          name: selectedClass.name,
        })}
        trailingIcon={ChevronDown}
        onPress={() => menuRef.current.open()}
      />
      <MenuSheet
        ref={menuRef}
        title={t("classPicker.title")}
        items={classes.map(({ id, name, term, archived }) => ({
          label: name,
          description: joinDetails(term, archived && t("classPicker.archived")),
          isSelected: id === selectedClass.id,
          onPress: () => onSelect(id),
        }))}
      />
    </>
  );
}
