import { useQuery } from '@tanstack/react-query';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  listCurrenciesOptions,
  listTimeZonesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Field } from '@/components/Field';
import { FormDropdownField, FormTextField } from '@/components/FormFields';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';

import { buildCurrencyOptions, buildTimeZoneOptions } from './localeOptions';
import { VENUE_TYPE_ICONS, VENUE_TYPES, type VenueValues } from './venueSchema';

/** The fields of `venueSchema`, inside a FormProvider. */
export function VenueFields() {
  const { t } = useTranslation('venues');
  const { control } = useFormContext<VenueValues>();
  const { field: typeField } = useController({ control, name: 'type' });
  const timezone = useWatch({ control, name: 'timezone' });
  const zonesQuery = useQuery(listTimeZonesOptions());
  const currenciesQuery = useQuery(listCurrenciesOptions());
  const skeleton = <Skeleton height={96} />;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
      />
      <Field label={t('fields.type')}>
        <ChipRow isWrapped>
          {VENUE_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`types.${type}`)}
              icon={VENUE_TYPE_ICONS[type]}
              isSelected={type === typeField.value}
              onPress={() => typeField.onChange(type)}
            />
          ))}
        </ChipRow>
      </Field>
      <QueryView query={zonesQuery} skeleton={skeleton}>
        {(zones) => (
          <FormDropdownField
            control={control}
            name="timezone"
            label={t('fields.timezone')}
            hint={t('fields.timezoneHint')}
            options={buildTimeZoneOptions(zones, timezone)}
          />
        )}
      </QueryView>
      <QueryView query={currenciesQuery} skeleton={skeleton}>
        {(currencies) => (
          <FormDropdownField
            control={control}
            name="currency"
            label={t('fields.currency')}
            hint={t('fields.currencyHint')}
            options={buildCurrencyOptions(currencies)}
          />
        )}
      </QueryView>
    </>
  );
}
