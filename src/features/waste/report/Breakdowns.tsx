import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WasteReport } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { getReasonLabel } from '@/features/inventory/movementLabels';
import { formatStock } from '@/features/inventory/units';
import type { DateRange } from '@/lib/dates';

import { BreakdownRow } from './BreakdownRow';
import { openEntries } from './openEntries';

const TOP_ITEM_COUNT = 5;
const ITEM_PAGE_SIZE = 25;

export function Breakdowns({ report, range }: { report: WasteReport; range: DateRange }) {
  const { t } = useTranslation('waste');
  const [itemCount, setItemCount] = useState(TOP_ITEM_COUNT);
  const { byItem, byReason } = report;
  const visibleItems = byItem.slice(0, itemCount);
  const showMoreAction = {
    label: t('report.more'),
    onPress: () => setItemCount(itemCount + ITEM_PAGE_SIZE),
  };

  return (
    <>
      <SectionHeader
        title={t(visibleItems.length === TOP_ITEM_COUNT ? 'report.topItems' : 'report.byItem')}
        action={byItem.length > itemCount ? showMoreAction : undefined}
      />
      <Card contentClassName="py-1.5">
        {visibleItems.map(({ itemId, name, qty, unit, cost }) => (
          <BreakdownRow
            key={itemId}
            label={name}
            detail={formatStock(qty, unit)}
            cost={cost}
            maxCost={byItem[0]?.cost}
            onPress={() => openEntries({ ...range, itemId })}
          />
        ))}
      </Card>
      <SectionHeader title={t('report.byReason')} />
      <Card contentClassName="py-1.5">
        {byReason.map(({ reason, entryCount, cost }) => (
          <BreakdownRow
            key={reason}
            label={getReasonLabel(reason)}
            detail={t('report.entryCount', { count: entryCount })}
            cost={cost}
            maxCost={byReason[0]?.cost}
            onPress={() => openEntries({ ...range, reason })}
          />
        ))}
      </Card>
      <Button
        variant="secondary"
        icon="list-outline"
        label={t('report.allEntries')}
        onPress={() => openEntries(range)}
      />
    </>
  );
}
