import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShiftPreset } from '@/api/generated';
import { listShiftPresetsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FormTimeField } from '@/components/FormFields';
import { formatLocalTimeRange } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/joinDetails';
import { formatPlannedHours } from '@/lib/numbers';
import { useActiveVenue } from '@/store/activeVenue';

import { listShiftHours } from './shiftForm';
import type { ShiftForm } from './useShiftForm';

const MAX_PRESET_COUNT = 6;

/** Returns the department's most used times, each once. */
function selectPresets(presets: ShiftPreset[], departmentId: string): ShiftPreset[] {
  return presets
    .filter((preset) => preset.departmentId === departmentId)
    .filter(
      ({ startTime, endTime }, index, all) =>
        all.findIndex((other) => other.startTime === startTime && other.endTime === endTime) ===
        index,
    )
    .slice(0, MAX_PRESET_COUNT);
}

export function ShiftTimeFields({ form }: { form: ShiftForm }) {
  const { t } = useTranslation('roster');
  const { timezone } = useActiveVenue().venue;
  const { control } = form;
  const [departmentId, dates, startTime, endTime] = useWatch({
    control,
    name: ['departmentId', 'dates', 'startTime', 'endTime'],
  });
  const presets = selectPresets(useQuery(listShiftPresetsOptions()).data ?? [], departmentId);
  const [hours] = listShiftHours({ dates, startTime, endTime }, timezone);
  const lengthHint = hours
    ? joinDetails(formatPlannedHours(hours), endTime < startTime && t('endsNextDay'))
    : undefined;

  function applyPreset(preset: ShiftPreset) {
    form.setValue('startTime', preset.startTime, { shouldDirty: true });
    form.setValue('endTime', preset.endTime, { shouldDirty: true });
    form.clearErrors(['startTime', 'endTime']);
    if (!form.getValues('roleLabel')) form.setValue('roleLabel', preset.roleLabel);
  }

  return (
    <>
      <View className="flex-row gap-3">
        <FormTimeField
          control={control}
          name="startTime"
          label={t('form.start')}
          className="flex-1"
        />
        <FormTimeField
          control={control}
          name="endTime"
          label={t('form.end')}
          hint={lengthHint}
          className="flex-1"
        />
      </View>
      {presets.length > 0 && (
        // The key resets the scroll offset and the chips' measured positions for each department.
        <ChipRow key={departmentId}>
          {presets.map((preset) => (
            <Chip
              key={preset.startTime + preset.endTime}
              label={formatLocalTimeRange(preset.startTime, preset.endTime)}
              isSelected={preset.startTime === startTime && preset.endTime === endTime}
              onPress={() => applyPreset(preset)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
