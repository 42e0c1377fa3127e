import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect, useRef } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createVenueMutation,
  listTimeZonesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { selectVenue } from '@/store/session';

import { VenueFields } from './VenueFields';
import { venueSchema, type VenueValues } from './venueSchema';

export function CreateVenueScreen() {
  const { t } = useTranslation('venues');
  const form = useForm<VenueValues>({
    resolver: zodResolver(venueSchema),
    defaultValues: {
      name: '',
      type: 'restaurant',
      timezone: getCalendars()[0].timeZone ?? '',
      currency: '',
    },
  });
  const { addRecordId } = useRecordIds();
  const creation = useApiMutation({
    ...createVenueMutation(),
    form,
    topics: ['venues'],
    onSuccess: selectVenue,
  });
  // A success dismisses this whole navigator, which the guard's `leaveScreen` cannot replay.
  const isSubmitted = creation.isPending || creation.isSuccess;
  const hasName = Boolean(form.formState.dirtyFields.name);
  const { discardDialog } = useDiscardGuard(hasName && !isSubmitted);

  const timezone = useWatch({ control: form.control, name: 'timezone' });
  const { data: zones } = useQuery(listTimeZonesOptions());
  const localCurrency = zones?.find(({ name }) => name === timezone)?.currency;
  const suggestedCurrencyRef = useRef('');
  useEffect(() => {
    const isChosenByUser = form.getValues('currency') !== suggestedCurrencyRef.current;
    if (!localCurrency || isChosenByUser) return;
    suggestedCurrencyRef.current = localCurrency;
    form.setValue('currency', localCurrency, { shouldValidate: true });
  }, [form, localCurrency]);

  return (
    <Screen
      title={t('create.title')}
      subtitle={t('create.subtitle')}
      footer={
        <Button
          label={t('create.submit')}
          isLoading={creation.isPending}
          onPress={form.handleSubmit((body) => creation.mutate({ body: addRecordId(body) }))}
        />
      }
    >
      <FormProvider {...form}>
        <VenueFields />
      </FormProvider>
      {discardDialog}
    </Screen>
  );
}
