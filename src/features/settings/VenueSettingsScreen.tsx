import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateVenueMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { FormDropdownField, FormNumberField } from '@/components/FormFields';
import { PermissionGate } from '@/components/PermissionGate';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { VenueFields } from '@/features/venues/VenueFields';
import { formatWeekday } from '@/lib/dateFormat';
import { listWeekdays } from '@/lib/dates';
import { pickDirtyValues } from '@/lib/pickDirtyValues';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';

import { toVenueSettingsInput, venueSettingsSchema } from './venueSettingsSchema';

function VenueSettingsForm() {
  const { t } = useTranslation(['settings', 'common']);
  const { venue } = useActiveVenue();
  const form = useForm({
    resolver: zodResolver(venueSettingsSchema),
    defaultValues: toVenueSettingsInput(venue),
  });
  const { control, formState } = form;
  const { isDirty, dirtyFields } = formState;
  const { field: staffStockField } = useController({ control, name: 'staffCanManageStock' });
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty);
  const update = useApiMutation({
    ...updateVenueMutation(),
    form,
    topics: ['venues', 'roster', 'timesheets', 'checklists'],
    successMessage: t('venue.saved'),
    onSuccess: () => leaveScreen(),
  });

  return (
    <Screen
      title={t('venue.title')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={update.isPending}
          onPress={form.handleSubmit((values) =>
            update.mutate({ body: pickDirtyValues(values, dirtyFields) }),
          )}
        />
      }
    >
      <FormProvider {...form}>
        <VenueFields />
      </FormProvider>
      <SectionHeader title={t('venue.workSection')} />
      <FormDropdownField
        control={control}
        name="weekStartDay"
        label={t('venue.weekStart')}
        hint={t('venue.weekStartHint')}
        options={listWeekdays(0).map((day) => ({
          value: String(day),
          label: formatWeekday(day, 'weekday'),
        }))}
      />
      <FormNumberField
        control={control}
        name="overtimeThresholdHours"
        label={t('venue.overtime')}
        hint={t('venue.overtimeHint')}
        suffix={t('venue.overtimeUnit')}
      />
      <RowGroup>
        <SwitchRow
          title={t('venue.staffStock')}
          subtitle={t('venue.staffStockDescription')}
          value={staffStockField.value}
          onChange={staffStockField.onChange}
        />
      </RowGroup>
      {discardDialog}
    </Screen>
  );
}

export function VenueSettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <PermissionGate title={t('venue.title')} isAllowed={useHasRole('manager')}>
      <VenueSettingsForm />
    </PermissionGate>
  );
}
