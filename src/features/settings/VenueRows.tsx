import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { confirmDiscard } from '@/components/unsavedInput';
import { getZoneCity } from '@/features/venues/localeOptions';
import { VENUE_TYPE_ICONS } from '@/features/venues/venueSchema';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';

/** A push can open Settings above an edited form, which a change of venue unmounts. */
async function openVenuePicker(): Promise<void> {
  if (await confirmDiscard()) router.navigate('/venues');
}

export function VenueRows() {
  const { t } = useTranslation('settings');
  const { venue } = useActiveVenue();
  const isManager = useHasRole('manager');

  return (
    <RowGroup>
      <ListRow
        icon={VENUE_TYPE_ICONS[venue.type]}
        title={t('venue.title')}
        subtitle={t('venue.summary', {
          city: getZoneCity(venue.timezone),
          currency: venue.currency,
        })}
        onPress={isManager ? () => router.navigate('/settings/venue') : undefined}
      />
      {isManager && (
        <ListRow
          icon="albums-outline"
          title={t('rows.departments')}
          subtitle={t('rows.departmentsDescription')}
          onPress={() => router.navigate('/departments')}
        />
      )}
      {isManager && (
        <ListRow
          icon="tablet-portrait-outline"
          title={t('rows.kiosk')}
          subtitle={t('rows.kioskDescription')}
          onPress={() => router.navigate('/settings/kiosks')}
        />
      )}
      <ListRow
        icon="business-outline"
        title={t('rows.venues')}
        subtitle={t('rows.venuesDescription')}
        onPress={openVenuePicker}
      />
    </RowGroup>
  );
}
