import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_RANGE_DAY_COUNT } from '@/lib/dateRanges';
import { type DateRange, getDaysBetween } from '@/lib/dates';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DateTimeField } from './DateTimeField';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);

  function getRangeError(): string | undefined {
    const dayCount = getDaysBetween(range.startDate, range.endDate) + 1;
    if (dayCount < 1) return t('ranges.reversed');
    return dayCount > MAX_RANGE_DAY_COUNT
      ? t('ranges.tooLong', { limit: MAX_RANGE_DAY_COUNT })
      : undefined;
  }

  const error = getRangeError();
  return (
    <BottomSheet
      title={t('ranges.customTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('actions.apply')}
          isDisabled={error !== undefined}
          onPress={() => onApply(range)}
        />
      }
    >
      <DateTimeField
        mode="date"
        label={t('ranges.startDate')}
        value={range.startDate}
        onChange={(startDate) => setRange({ ...range, startDate })}
      />
      <DateTimeField
        mode="date"
        label={t('ranges.endDate')}
        value={range.endDate}
        error={error}
        onChange={(endDate) => setRange({ ...range, endDate })}
      />
    </BottomSheet>
  );
}
