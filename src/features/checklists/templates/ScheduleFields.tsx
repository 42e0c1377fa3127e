import { type Control, useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Field } from '@/components/Field';
import { FormDateTimeField, FormTimeField } from '@/components/FormFields';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { toggleValue } from '@/lib/collections';
import { formatWeekday } from '@/lib/dateFormat';
import { listWeekdays } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useVenueFormat } from '@/store/useVenueFormat';

import { getNextDueAt } from './getNextDueAt';
import { MAX_DUE_TIME_COUNT, SCHEDULE_KINDS, type TemplateFields } from './templateForm';

interface ControlProps {
  control: Control<TemplateFields>;
}

function WeekdayField({ control }: ControlProps) {
  const { t } = useTranslation('checklists');
  const { weekStartDay } = useVenueFormat();
  const { field, fieldState } = useController({ control, name: 'days' });
  const { value: days, onChange } = field;

  return (
    <Field label={t('editor.days')} error={fieldState.error?.message}>
      <ChipRow isWrapped>
        {listWeekdays(weekStartDay).map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={formatWeekday(day)}
            isSelected={days.includes(day)}
            onPress={() => onChange(toggleValue(days, day))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

function DueTimeFields({ control }: ControlProps) {
  const { t } = useTranslation('checklists');
  const { fields, append, remove } = useFieldArray({ control, name: 'dueTimes' });
  const getLabel = (index: number) => t(index === 0 ? 'editor.dueTime' : 'editor.extraDueTime');

  return (
    <>
      {fields.map(({ id }, index) => (
        <Field key={id} label={getLabel(index)}>
          <View className="flex-row items-start gap-2">
            <FormTimeField
              control={control}
              name={`dueTimes.${index}.time`}
              label={getLabel(index)}
              isLabelHidden
              className="flex-1"
            />
            {fields.length > 1 && (
              <View className="pt-1">
                <IconButton
                  icon="close"
                  label={t('editor.removeTime')}
                  onPress={() => remove(index)}
                />
              </View>
            )}
          </View>
        </Field>
      ))}
      {fields.length < MAX_DUE_TIME_COUNT && (
        <Button
          variant="soft"
          size="small"
          icon="add"
          label={t('editor.addTime')}
          onPress={() => append({ time: '' })}
        />
      )}
    </>
  );
}

export function ScheduleFields({ control, isNew }: ControlProps & { isNew: boolean }) {
  const { t } = useTranslation('checklists');
  const { today, timezone, formatDateTime } = useVenueFormat();
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const [days, date, dueTimes, isActive] = useWatch({
    control,
    name: ['days', 'date', 'dueTimes', 'active'],
  });
  const nextDueAt = getNextDueAt({ kind, days, date, dueTimes }, useNow(), timezone);

  function describeNextRun() {
    if (!isActive) return t('editor.inactiveHint');
    if (kind === 'on_demand') return t('editor.onDemandHint');
    if (!nextDueAt) return t('editor.noNextRun');
    return t(isNew ? 'editor.firstRun' : 'editor.nextRun', { time: formatDateTime(nextDueAt) });
  }

  return (
    <>
      <SegmentedControl
        options={SCHEDULE_KINDS.map((value) => ({ value, label: t(`schedule.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'weekly' && <WeekdayField control={control} />}
      {kind === 'once' && (
        <FormDateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('editor.date')}
          minimumDate={today}
        />
      )}
      {kind !== 'on_demand' && <DueTimeFields control={control} />}
      <Banner isInline tone="neutral" icon="time-outline" message={describeNextRun()} />
    </>
  );
}
