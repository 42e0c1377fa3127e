import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TeamMemberRead } from '@/api/generated';
import { FormDateTimeField, FormNumberField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { useVenueFormat } from '@/store/useVenueFormat';

import { rateChangeSchema } from './schemas';
import { useMemberUpdate } from './useMemberUpdate';

export function RateSheet({ member, onClose }: { member: TeamMemberRead; onClose: () => void }) {
  const { t } = useTranslation(['team', 'common']);
  const { currencySymbol, today } = useVenueFormat();
  const isFirstRate = member.hourlyRate === null;
  const form = useForm({
    resolver: zodResolver(rateChangeSchema),
    defaultValues: { hourlyRate: '', rateEffectiveDate: today },
  });
  const update = useMemberUpdate(member.id, {
    form,
    successMessage: t('rate.saved'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t(isFirstRate ? 'rate.set' : 'rate.change')}
      subtitle={member.displayName}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      submit={{
        label: t('common:actions.save'),
        isLoading: update.isPending,
        onPress: form.handleSubmit((values) => update.mutate(values)),
      }}
    >
      <FormNumberField
        autoFocus
        control={form.control}
        name="hourlyRate"
        label={t('fields.rate')}
        hint={t(isFirstRate ? 'rate.firstHint' : 'fields.rateHint')}
        prefix={currencySymbol}
      />
      {!isFirstRate && (
        <FormDateTimeField
          control={form.control}
          name="rateEffectiveDate"
          mode="date"
          label={t('rate.effectiveDate')}
          hint={t('rate.effectiveDateHint')}
        />
      )}
    </FormSheet>
  );
}
