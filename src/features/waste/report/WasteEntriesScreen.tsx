import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { MovementEntry } from '@/api/generated';
import { listWasteEntriesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, listPageItems } from '@/api/pagination';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { getReasonLabel, WASTE_REASON_ICONS } from '@/features/inventory/movementLabels';
import { MovementSheet } from '@/features/inventory/MovementSheet';
import { formatStock } from '@/features/inventory/units';
import { useMovementEntries } from '@/features/inventory/useMovementEntries';
import { formatDateRange } from '@/lib/dateFormat';
import { buildDaySections } from '@/lib/daySections';
import { joinDetails } from '@/lib/joinDetails';
import { useVenueFormat } from '@/store/useVenueFormat';

import { WASTE_REASONS } from '../wasteSchema';

const parametersSchema = z.object({
  startDate: z.iso.date().optional().catch(undefined),
  endDate: z.iso.date().optional().catch(undefined),
  reason: z.enum(WASTE_REASONS).optional().catch(undefined),
  itemId: z.string().optional().catch(undefined),
});

function EntryRow({ entry, onPress }: { entry: MovementEntry; onPress: () => void }) {
  const { formatCurrency, formatTime } = useVenueFormat();
  const reason = entry.reason ?? 'other';
  const details = [formatTime(entry.effectiveAt), getReasonLabel(reason), entry.note];
  return (
    <ListRow
      icon={WASTE_REASON_ICONS[reason]}
      title={entry.itemName}
      titleAccessory={
        entry.photoId !== null && <Icon name="image-outline" size={16} color="textMuted" />
      }
      subtitle={joinDetails(...details)}
      value={formatCurrency(entry.cost)}
      valueCaption={formatStock(-entry.qty, entry.unit)}
      onPress={onPress}
    />
  );
}

export function WasteEntriesScreen() {
  const { t } = useTranslation('waste');
  const { today, toLocalDate } = useVenueFormat();
  const {
    startDate = today,
    endDate = today,
    reason,
    itemId,
  } = parametersSchema.parse(useLocalSearchParams());
  const [openEntry, setOpenEntry] = useState<MovementEntry>();
  const options = { query: { startDate, endDate, reason, itemId } };
  const query = useInfiniteQuery({
    ...listWasteEntriesInfiniteOptions(options),
    ...CURSOR_PAGINATION,
    initialPageParam: options,
    select: listPageItems,
  });

  const entries = useMovementEntries(query).filter(({ isReversed }) => !isReversed);
  const filterLabels = [
    formatDateRange({ startDate, endDate }),
    reason && getReasonLabel(reason),
    itemId && entries[0]?.itemName,
  ];

  return (
    <Screen title={t('entries.title')} subtitle={joinDetails(...filterLabels)} isScrollable={false}>
      <QueryView query={query}>
        {() => (
          <CardList
            sections={buildDaySections(
              entries,
              ({ effectiveAt }) => toLocalDate(effectiveAt),
              today,
            )}
            getKey={(entry) => entry.id}
            renderItem={(entry) => <EntryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
            empty={<EmptyView icon="leaf-outline" tone="success" title={t('report.emptyTitle')} />}
            onRefresh={query.refetch}
            pagedQuery={query}
          />
        )}
      </QueryView>
      {openEntry && <MovementSheet movement={openEntry} onClose={() => setOpenEntry(undefined)} />}
    </Screen>
  );
}
