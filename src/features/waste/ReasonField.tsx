import { clsx } from 'clsx';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/components/ActionTile';
import { FieldError } from '@/components/Field';
import { Text } from '@/components/Text';
import { getReasonLabel, WASTE_REASON_ICONS } from '@/features/inventory/movementLabels';

import { WASTE_REASONS, type WasteFormValues, type WasteValues } from './wasteSchema';

const REASON_ROWS = [WASTE_REASONS.slice(0, 3), WASTE_REASONS.slice(3)];

export function ReasonField({
  control,
}: {
  control: Control<WasteFormValues, unknown, WasteValues>;
}) {
  const { t } = useTranslation('waste');
  const { field, fieldState } = useController({ control, name: 'reason' });
  const error = fieldState.error?.message;

  return (
    <View className="gap-1.5">
      {/* The error is beside the label, since a small phone's footer hides what follows the tiles. */}
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="captionStrong">{t('form.reason')}</Text>
        {error ? <FieldError label={t('form.reason')} error={error} /> : null}
      </View>
      <View role="radiogroup" aria-label={t('form.reason')} className="gap-2">
        {REASON_ROWS.map((reasons) => (
          <View key={reasons[0]} className="flex-row gap-2">
            {reasons.map((reason, index) => (
              // The middle column has the longest label.
              <View
                key={reason}
                className={clsx('shrink grow flex-row', index === 1 ? 'basis-[104px]' : 'basis-20')}
              >
                <ActionTile
                  icon={WASTE_REASON_ICONS[reason]}
                  label={getReasonLabel(reason)}
                  isSelected={reason === field.value}
                  onPress={() => field.onChange(reason)}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
