import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type RangePresetName,
  type RangeSelection,
  resolveRange,
  resolveRangePreset,
} from '@/lib/dateRanges';
import type { DateRange, LocalDate } from '@/lib/dates';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { DateRangeSheet } from './DateRangeSheet';

interface DateRangeChipsProps {
  presets: readonly RangePresetName[];
  today: LocalDate;
  weekStartDay: number;
  value: RangeSelection;
  onChange: (selection: RangeSelection) => void;
  isWrapped?: boolean;
}

export function DateRangeChips({
  presets,
  today,
  weekStartDay,
  value,
  onChange,
  isWrapped,
}: DateRangeChipsProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const range = resolveRange(value, today, weekStartDay);
  const matchingPreset = presets.find((preset) => {
    const { startDate, endDate } = resolveRangePreset(preset, today, weekStartDay);
    return startDate === range.startDate && endDate === range.endDate;
  });
  // On the week's last day, "This week" and "7 days" are the same range.
  const selectedPreset = typeof value === 'string' ? value : matchingPreset;

  function applyCustomRange(customRange: DateRange) {
    setIsSheetOpen(false);
    onChange(customRange);
  }

  return (
    <>
      <ChipRow isWrapped={isWrapped}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={t(`ranges.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(preset)}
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
          initialRange={range}
          onApply={applyCustomRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
