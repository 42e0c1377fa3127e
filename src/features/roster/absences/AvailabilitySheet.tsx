import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import type { UnavailablePeriod } from '@/api/generated';
import { replaceUnavailabilityMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { CheckRow } from '@/components/CheckRow';
import { FormTimeField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { RowGroup } from '@/components/RowGroup';
import { formatWeekday } from '@/lib/dateFormat';
import { isLocalTime } from '@/lib/dates';
import { localTimeSchema } from '@/lib/fieldSchemas';

import { ALL_DAY, isAllDay } from './unavailability';

const MODES = ['available', 'allDay', 'between'] as const;

const availabilitySchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.enum(['available', 'allDay']), startTime: z.string(), endTime: z.string() }),
  z.object({ mode: z.literal('between'), startTime: localTimeSchema, endTime: localTimeSchema }),
]);

type AvailabilityValues = z.infer<typeof availabilitySchema>;

interface AvailabilitySheetProps {
  weekday: number;
  /** All of the user's periods, since a save replaces them together. */
  periods: UnavailablePeriod[];
  onClose: () => void;
}

function buildDefaultValues(period?: UnavailablePeriod): AvailabilityValues {
  if (period && !isAllDay(period)) {
    return { mode: 'between', startTime: period.startTime, endTime: period.endTime };
  }
  return { mode: period ? 'allDay' : 'available', startTime: '09:00', endTime: '17:00' };
}

export function AvailabilitySheet({ weekday, periods, onClose }: AvailabilitySheetProps) {
  const { t } = useTranslation(['roster', 'common']);
  const { control, formState, handleSubmit } = useForm<AvailabilityValues>({
    defaultValues: buildDefaultValues(periods.find((period) => period.weekday === weekday)),
    resolver: zodResolver(availabilitySchema),
  });
  const { field: modeField } = useController({ control, name: 'mode' });
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  const isOvernight = isLocalTime(startTime) && isLocalTime(endTime) && endTime <= startTime;

  const savePeriods = useApiMutation({
    ...replaceUnavailabilityMutation(),
    topics: ['roster'],
    handledErrorCodes: 'all',
    successMessage: t('availability.saved'),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(({ mode, ...times }) => {
    const otherPeriods = periods.filter((period) => period.weekday !== weekday);
    const newPeriods =
      mode === 'available' ? [] : [{ weekday, ...(mode === 'allDay' ? ALL_DAY : times) }];
    savePeriods.mutate({ body: { periods: [...otherPeriods, ...newPeriods] } });
  });

  return (
    <FormSheet
      title={t('availability.sheetTitle', { weekday: formatWeekday(weekday, 'weekday') })}
      isDirty={formState.isDirty}
      onClose={onClose}
      error={savePeriods.error?.message}
      submit={{
        label: t('common:actions.save'),
        isLoading: savePeriods.isPending,
        onPress: submitForm,
      }}
    >
      <RowGroup>
        {MODES.map((mode) => (
          <CheckRow
            key={mode}
            role="radio"
            title={t(`availability.modes.${mode}`)}
            isChecked={modeField.value === mode}
            onPress={() => modeField.onChange(mode)}
          />
        ))}
      </RowGroup>
      {modeField.value === 'between' && (
        <View className="flex-row gap-3">
          <FormTimeField
            control={control}
            name="startTime"
            label={t('availability.from')}
            className="flex-1"
          />
          <FormTimeField
            control={control}
            name="endTime"
            label={t('availability.until')}
            hint={isOvernight ? t('availability.nextDay') : undefined}
            className="flex-1"
          />
        </View>
      )}
    </FormSheet>
  );
}
