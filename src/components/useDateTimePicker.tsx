import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useDeviceServices } from '@/device/useDeviceServices';
import type { LocalDate } from '@/lib/dates';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

// The picker works in the device's zone. Noon, and a January date, avoid its clock changes.
const MODES = {
  date: { pattern: 'yyyy-MM-dd', parseValue: (value: string) => parseISO(`${value}T12:00`) },
  time: { pattern: 'HH:mm', parseValue: (value: string) => parseISO(`2024-01-15T${value}`) },
} as const;

export interface DateTimePickerOptions {
  label: string;
  mode: keyof typeof MODES;
  /** `yyyy-MM-dd` or `HH:mm`, according to `mode`. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

/** The platform's picker: a dialog on Android and a sheet on iOS. The caller renders `picker`. */
export function useDateTimePicker({
  label,
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DateTimePickerOptions) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceServices();
  const [draft, setDraft] = useState<Date | null>(null);
  const { pattern, parseValue } = MODES[mode];
  const isSystemDialog = Platform.OS === 'android';
  const closePicker = () => setDraft(null);
  const earliestDate = minimumDate ? parseISO(`${minimumDate}T00:00`) : undefined;
  const latestDate = maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined;

  /** iOS highlights the nearest allowed date without reporting it, so the draft starts there. */
  function openPicker() {
    const date = value ? parseValue(value) : new Date();
    if (earliestDate && date < earliestDate) setDraft(earliestDate);
    else setDraft(latestDate && date > latestDate ? latestDate : date);
  }

  function commitValue(date: Date) {
    closePicker();
    onChange(lightFormat(date, pattern));
  }

  function renderPicker(date: Date) {
    const nativePicker = (
      <DateTimePicker
        mode={mode}
        value={date}
        minimumDate={earliestDate}
        maximumDate={latestDate}
        accessibilityLabel={label}
        onValueChange={isSystemDialog ? commitValue : setDraft}
        onDismiss={closePicker}
      />
    );
    if (isSystemDialog) return nativePicker;
    return (
      <BottomSheet
        title={label}
        onClose={closePicker}
        footer={<Button label={t('actions.done')} onPress={() => commitValue(date)} />}
      >
        {nativePicker}
      </BottomSheet>
    );
  }

  return { openPicker, picker: draft && renderPicker(draft) };
}
