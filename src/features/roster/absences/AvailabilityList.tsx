import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listUnavailabilityOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { formatWeekday } from '@/lib/dateFormat';
import { listWeekdays } from '@/lib/dates';
import { useActiveVenue } from '@/store/activeVenue';

import { AvailabilitySheet } from './AvailabilitySheet';
import { describeUnavailability } from './unavailability';

export function AvailabilityList() {
  const { t } = useTranslation('roster');
  const { member, venue } = useActiveVenue();
  const query = useQuery(listUnavailabilityOptions());
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);
  const periods = query.data?.filter(({ memberId }) => memberId === member.id) ?? [];

  function renderWeekday(weekday: number) {
    const text = periods
      .filter((period) => period.weekday === weekday)
      .map(describeUnavailability)
      .join(', ');
    return (
      <ListRow
        icon={text ? 'ban-outline' : 'checkmark'}
        iconTone={text ? 'warning' : 'success'}
        title={formatWeekday(weekday, 'weekday')}
        subtitle={text || t('availability.available')}
        onPress={() => setEditedWeekday(weekday)}
      />
    );
  }

  return (
    <>
      <QueryView query={query}>
        {() => (
          <CardList
            sections={[{ items: listWeekdays(venue.weekStartDay) }]}
            getKey={String}
            renderItem={renderWeekday}
            header={<Text variant="caption">{t('availability.explanation')}</Text>}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {editedWeekday !== null && (
        <AvailabilitySheet
          weekday={editedWeekday}
          periods={periods}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </>
  );
}
