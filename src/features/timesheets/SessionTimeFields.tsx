import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';
import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormDateTimeField, FormTimeField } from '@/components/FormFields';
import { IconButton } from '@/components/IconButton';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useAnnouncement } from '@/components/useAnnouncement';
import { getDurationMs, splitIntoSessions } from '@/features/time_clock/clockState';
import { formatHours, roundDecimal } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import {
  isLongSession,
  resolvePunches,
  type SessionDraft,
  type SessionValues,
} from './sessionForm';

interface SessionTimeFieldsProps {
  form: UseFormReturn<SessionValues>;
  draft: SessionDraft;
}

export function SessionTimeFields({ form, draft }: SessionTimeFieldsProps) {
  const { t } = useTranslation('timesheets');
  const { today, timezone } = useVenueFormat();
  const { control } = form;
  const breaks = useFieldArray({ control, name: 'breaks' });
  const values = useWatch({ control, compute: (current: SessionValues) => current });
  const punches = resolvePunches(values, draft, timezone);
  const [session] = splitIntoSessions(punches);
  const fieldProps = { control, className: 'flex-1' };

  // One field can resolve another's error, and React Hook Form revalidates only the changed one.
  useEffect(() => {
    if (form.formState.isSubmitted) void form.trigger();
  }, [form, values]);

  function describeTotal() {
    if (session?.lastPunch.type !== 'out') return null;
    const workedMs = getDurationMs(session, 'on_shift', Date.parse(session.lastPunch.effectiveAt));
    const hours = formatHours(roundDecimal(workedMs / millisecondsInHour, 2));
    return t(session.lastPunch.date === values.date ? 'editor.total' : 'editor.totalOvernight', {
      hours,
    });
  }

  const totalText = describeTotal();
  useAnnouncement(totalText);

  return (
    <>
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('editor.date')}
        maximumDate={today}
      />
      <View className="flex-row gap-3">
        <FormTimeField {...fieldProps} name="clockIn.time" label={t('editor.clockIn')} />
        <FormTimeField {...fieldProps} name="clockOut.time" label={t('editor.clockOut')} />
      </View>
      {breaks.fields.map(({ id }, index) => (
        <View key={id} className="flex-row gap-3">
          <FormTimeField
            {...fieldProps}
            name={`breaks.${index}.start.time`}
            label={t('editor.breakStart')}
          />
          <FormTimeField
            {...fieldProps}
            name={`breaks.${index}.end.time`}
            label={t('editor.breakEnd')}
          />
          <View className="pt-7">
            <IconButton
              icon="trash-outline"
              label={t('editor.removeBreak')}
              onPress={() => breaks.remove(index)}
            />
          </View>
        </View>
      ))}
      <View className="flex-row items-center justify-between gap-3">
        <TextLink
          label={t('editor.addBreak')}
          onPress={() => breaks.append({ start: { time: '' }, end: { time: '' } })}
        />
        <Text variant="captionStrong" className="shrink text-right">
          {totalText}
        </Text>
      </View>
      {isLongSession(punches) && (
        <RowGroup>
          <SwitchRow
            title={t('editor.longShift')}
            value={values.isLongShift}
            onChange={(isLongShift) => form.setValue('isLongShift', isLongShift)}
          />
        </RowGroup>
      )}
    </>
  );
}
