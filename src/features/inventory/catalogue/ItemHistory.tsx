import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MovementEntry } from '@/api/generated';
import { listItemMovementsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, listPageItems } from '@/api/pagination';
import { invalidateTopics } from '@/api/topics';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import { useVenueFormat } from '@/store/useVenueFormat';

import { getMovementTime, getMovementTitle, MOVEMENT_APPEARANCES } from '../movementLabels';
import { MovementSheet } from '../MovementSheet';
import { UndoneBadge } from '../UndoneBadge';
import { formatStockChange } from '../units';
import { useMovementEntries } from '../useMovementEntries';

interface ItemHistoryProps {
  itemId: string;
  header: ReactNode;
}

export function ItemHistory({ itemId, header }: ItemHistoryProps) {
  const { t } = useTranslation('inventory');
  const { formatDateTime, formatCurrency } = useVenueFormat();
  const [openMovement, setOpenMovement] = useState<MovementEntry>();
  const path = { item_id: itemId };
  const query = useInfiniteQuery({
    ...listItemMovementsInfiniteOptions({ path }),
    ...CURSOR_PAGINATION,
    initialPageParam: { path },
    select: listPageItems,
  });
  const movements = useMovementEntries(query);

  return (
    <>
      <CardList
        header={
          <>
            {header}
            <SectionHeader title={t('detail.history')} />
          </>
        }
        sections={[{ items: movements }]}
        getKey={(movement) => movement.id}
        onRefresh={() => invalidateTopics(['inventory'])}
        pagedQuery={query}
        empty={
          <QueryView query={query}>
            {() => (
              <EmptyView
                icon="time-outline"
                title={t('detail.noHistory')}
                message={t('detail.noHistoryMessage')}
              />
            )}
          </QueryView>
        }
        renderItem={(movement) => (
          <ListRow
            {...MOVEMENT_APPEARANCES[movement.kind]}
            title={getMovementTitle(movement)}
            titleAccessory={<UndoneBadge movement={movement} />}
            subtitle={formatDateTime(getMovementTime(movement))}
            value={formatStockChange(movement.qty, movement.unit)}
            valueCaption={formatCurrency(movement.cost)}
            onPress={() => setOpenMovement(movement)}
          />
        )}
      />
      {openMovement && (
        <MovementSheet movement={openMovement} onClose={() => setOpenMovement(undefined)} />
      )}
    </>
  );
}
