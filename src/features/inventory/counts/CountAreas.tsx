import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ItemRead } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { PendingSyncBadge } from '@/components/PendingSyncBadge';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { usePendingWrites } from '@/offline/usePendingWrites';
import { useActiveVenue } from '@/store/activeVenue';

import { groupItems } from '../stockRules';
import { countDraftLines, getDraftKey, useCountDrafts } from './countDrafts';

export function CountAreas({ items }: { items: ItemRead[] }) {
  const { t } = useTranslation('inventory');
  const { member } = useActiveVenue();
  const drafts = useCountDrafts();
  const unsyncedCounts = usePendingWrites('createStockCount', Infinity);

  return (
    <>
      <SectionHeader title={t('count.chooseArea')} />
      <RowGroup>
        {groupItems(items, 'area').map(({ name: area, items: areaItems }) => {
          const total = areaItems.length;
          const count = countDraftLines(drafts[getDraftKey(member.id, area)], areaItems);
          const isUnsynced = unsyncedCounts.some(({ body }) => body.area === area);
          return (
            <ListRow
              key={area}
              icon="clipboard-outline"
              title={area || t('noArea')}
              subtitle={
                count > 0 ? t('count.progress', { count, total }) : t('itemCount', { count: total })
              }
              trailing={
                count > 0 ? (
                  <Badge tone="primary" label={t('count.inProgress')} />
                ) : (
                  isUnsynced && <PendingSyncBadge />
                )
              }
              hasChevron
              onPress={() => router.navigate({ pathname: '/stock-counts/new', params: { area } })}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
