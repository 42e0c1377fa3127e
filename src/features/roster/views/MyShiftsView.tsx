import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { formatDateRange } from '@/lib/dateFormat';
import type { DateRange } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { formatPlannedHours } from '@/lib/numbers';
import { useActiveVenue } from '@/store/activeVenue';

import { sumHours } from '../shiftRules';
import { addWeeks, type RosterWeek, useWeekShifts } from '../useRosterWeek';
import { findCover, useShiftCoverQuery } from '../useShiftCover';
import { DatedShiftRow } from './DatedShiftRow';

/** The user's shifts of `week` and the week after, with the shifts that they could take. */
export function MyShiftsView({ week, onRefresh }: { week: RosterWeek; onRefresh: () => unknown }) {
  const { t } = useTranslation('roster');
  const { member } = useActiveVenue();
  const nextRange = addWeeks(week.range, 1);
  const nextWeekQuery = useWeekShifts(nextRange);
  const coverQuery = useShiftCoverQuery();
  const coverEntries = coverQuery.data ?? [];

  function buildWeekSection(range: DateRange, shifts: ShiftRead[]) {
    const items = shifts.filter(({ memberId }) => memberId === member.id);
    return {
      title: joinDetails(formatDateRange(range), formatPlannedHours(sumHours(items))),
      items,
    };
  }

  const swapRequests = coverEntries.filter(({ swapShift }) => swapShift?.memberId === member.id);
  const availableEntries = coverEntries.filter(
    ({ swapShift, canClaim, claimantId }) => !swapShift && (canClaim || claimantId === member.id),
  );
  const sections = [
    { title: t('mine.swapRequests'), items: swapRequests.map(({ shift }) => shift) },
    buildWeekSection(week.range, week.shifts),
    { title: t('mine.available'), items: availableEntries.map(({ shift }) => shift) },
    buildWeekSection(nextRange, nextWeekQuery.data ?? []),
  ];
  const hasShifts = sections.some(({ items }) => items.length > 0);

  return (
    <CardList
      sections={sections}
      sectionTitleVariant="heading"
      getKey={(shift) => shift.id}
      renderItem={(shift) => (
        <DatedShiftRow shift={shift} cover={findCover(coverEntries, shift.id)} />
      )}
      empty={
        <QueryView query={nextWeekQuery}>
          {() => (
            <EmptyView
              icon="calendar-outline"
              title={t('empty.mineTitle')}
              message={t('empty.staffMessage')}
            />
          )}
        </QueryView>
      }
      footer={
        <>
          {hasShifts && (
            <LoadFailureBanner
              query={nextWeekQuery}
              message={t('mine.notLoaded', { dates: formatDateRange(nextRange) })}
            />
          )}
          <LoadFailureBanner query={coverQuery} message={t('coverNotLoaded')} />
          <RowGroup>
            <ListRow
              icon="sunny-outline"
              title={t('menu.timeOff')}
              subtitle={t('menu.timeOffDescription')}
              onPress={() => router.navigate('/time-off')}
            />
          </RowGroup>
        </>
      }
      onRefresh={onRefresh}
    />
  );
}
