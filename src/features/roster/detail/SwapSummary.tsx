import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useActiveVenue } from '@/store/activeVenue';

import { DatedShiftRow } from '../views/DatedShiftRow';

/** Shows `otherShift`, for which `shift` would be swapped. */
export function SwapSummary({ shift, otherShift }: { shift: ShiftRead; otherShift: ShiftRead }) {
  const { t } = useTranslation('roster');
  const { member } = useActiveVenue();

  function getTitle(): string {
    if (shift.memberId === member.id) return t('swap.youGet');
    return t(otherShift.memberId === member.id ? 'swap.youGive' : 'swap.inExchangeFor');
  }

  return (
    <>
      <SectionHeader title={getTitle()} variant="overline" />
      <RowGroup>
        <DatedShiftRow shift={otherShift} />
      </RowGroup>
    </>
  );
}
