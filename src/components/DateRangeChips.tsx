import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type RangePresetName, resolveRangePreset } from '@/lib/dateRanges';
import type { DateRange, LocalDate } from '@/lib/dates';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { DateRangeSheet } from './DateRangeSheet';

interface DateRangeChipsProps {
  presets: readonly RangePresetName[];
  today: LocalDate;
  weekStartDay: number;
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeChips({
  presets,
  today,
  weekStartDay,
  value,
  onChange,
}: DateRangeChipsProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [lastPreset, setLastPreset] = useState<RangePresetName>();
  const matchingPresets = presets.filter((preset) => {
    const { startDate, endDate } = resolveRangePreset(preset, today, weekStartDay);
    return startDate === value.startDate && endDate === value.endDate;
  });
  // On the week's last day, "This week" and "7 days" are the same range.
  const selectedPreset =
    matchingPresets.find((preset) => preset === lastPreset) ?? matchingPresets[0];

  function selectPreset(preset: RangePresetName) {
    setLastPreset(preset);
    onChange(resolveRangePreset(preset, today, weekStartDay));
  }

  function applyCustomRange(range: DateRange) {
    setIsSheetOpen(false);
    onChange(range);
  }

  return (
    <>
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={t(`ranges.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => selectPreset(preset)}
          />
        ))}
        <Chip
          label={t('ranges.custom')}
          isSelected={selectedPreset === undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={value}
          onApply={applyCustomRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
