import { MenuSheet } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useClasses } from "../../hooks/classes/useClasses";

/** Chooses one of the account's own active classes. `onSelect` receives its ID, or `null` for no class. */
export default function ClassChoiceSheet({
  selectedId,
  onSelect,
  ...sheetProps
}) {
  const { t } = useTranslation("activities");
  const classes = useClasses().data?.items ?? [];
  const options = [
    ...classes
      .filter(({ role }) => role === "owner")
      .map(({ id, name, term }) => ({ id, label: name, description: term })),
    { id: null, label: t("noClass"), description: t("noClassDescription") },
  ];

  return (
    <MenuSheet
      {...sheetProps}
      items={options.map(({ id, ...item }) => ({
        ...item,
        isSelected: selectedId === undefined ? undefined : id === selectedId,
        onPress: () => onSelect(id),
      }))}
    />
  );
}
