import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';

import { DatedShiftRow } from '../views/DatedShiftRow';

/** The other shift of a proposed swap. */
export function SwapSummary({ shift }: { shift: ShiftRead }) {
  const { t } = useTranslation('roster');
  return (
    <>
      <SectionHeader title={t('swap.inExchangeFor')} variant="overline" />
      <RowGroup>
        <DatedShiftRow shift={shift} />
      </RowGroup>
    </>
  );
}
