import { Chip, MenuSheet, Sheet } from "@rostrum/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  DEFAULT_PERIOD,
  formatPeriod,
  getPeriodRange,
  PRESET_DAY_COUNTS,
} from "../../utils/analytics/periods";
import DateRangeForm from "./DateRangeForm";

const PRESETS = [
  DEFAULT_PERIOD,
  ...PRESET_DAY_COUNTS.map((dayCount) => ({ dayCount })),
];
const INITIAL_CUSTOM_DAY_COUNT = 30;

export default function PeriodPicker({ period, onSelect }) {
  const { t } = useTranslation("analytics");
  const menuRef = useRef(null);
  const customSheetRef = useRef(null);
  const isCustom = Boolean(period.from);
  const label = formatPeriod(period);

  async function handleCustomRange(range) {
    await customSheetRef.current.close();
    onSelect(range);
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t("period.label", { name: label })}
        trailingIcon={ChevronDown}
        onPress={() => menuRef.current.open()}
      />
      <MenuSheet
        ref={menuRef}
        title={t("period.title")}
        items={[
          ...PRESETS.map((preset) => ({
            label: formatPeriod(preset),
            isSelected: !isCustom && preset.dayCount === period.dayCount,
            onPress: () => onSelect(preset),
          })),
          {
            label: t("period.custom"),
            description: isCustom ? label : undefined,
            isSelected: isCustom,
            onPress: () => customSheetRef.current.open(),
          },
        ]}
      />
      <Sheet ref={customSheetRef} title={t("period.custom")}>
        <DateRangeForm
          initialRange={getPeriodRange(
            isCustom
              ? period
              : { dayCount: INITIAL_CUSTOM_DAY_COUNT, ...period },
          )}
          onSubmit={handleCustomRange}
        />
      </Sheet>
    </>
  );
}
