import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useDeviceServices } from '@/device/useDeviceServices';
import { formatDate, formatLocalTime } from '@/lib/dateFormat';
import type { LocalDate } from '@/lib/dates';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { PickerField, type PickerFieldProps } from './PickerField';

// The picker works in the device's zone. Noon, and a January date, avoid its clock changes.
const MODES = {
  date: {
    icon: 'calendar-outline',
    pattern: 'yyyy-MM-dd',
    parseValue: (value: string) => parseISO(`${value}T12:00`),
    formatValue: (value: string) => formatDate(value),
  },
  time: {
    icon: 'time-outline',
    pattern: 'HH:mm',
    parseValue: (value: string) => parseISO(`2024-01-15T${value}`),
    formatValue: (value: string) => formatLocalTime(value),
  },
} as const;

export interface DateTimeFieldProps extends PickerFieldProps {
  mode: keyof typeof MODES;
  /** `yyyy-MM-dd` or `HH:mm`, according to `mode`. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceServices();
  const [draft, setDraft] = useState<Date | null>(null);
  const { icon, pattern, parseValue, formatValue } = MODES[mode];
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

  const picker = draft && (
    <DateTimePicker
      mode={mode}
      value={draft}
      minimumDate={earliestDate}
      maximumDate={latestDate}
      accessibilityLabel={fieldProps.label}
      onValueChange={isSystemDialog ? commitValue : setDraft}
      onDismiss={closePicker}
    />
  );

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={icon}
        valueText={value ? formatValue(value) : undefined}
        onPress={openPicker}
      />
      {isSystemDialog
        ? picker
        : draft && (
            <BottomSheet
              title={fieldProps.label}
              onClose={closePicker}
              footer={<Button label={t('actions.done')} onPress={() => commitValue(draft)} />}
            >
              {picker}
            </BottomSheet>
          )}
    </>
  );
}
