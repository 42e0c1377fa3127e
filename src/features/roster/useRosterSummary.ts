import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { ShiftRead } from '@/api/generated';
import { getPlannedCostOptions } from '@/api/generated/@tanstack/react-query.gen';
import { joinDetails } from '@/lib/joinDetails';
import { formatPlannedHours } from '@/lib/numbers';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { countMembers, sumHours } from './shiftRules';
import type { RosterSelection } from './useRosterSelection';

/** Below this width, in points at font scale 1, the full summary wraps or is truncated. */
const MIN_FULL_SUMMARY_WIDTH = 360;

/** Returns the line under the title for the week's `shifts`. Only a manager's includes the cost. */
export function useRosterSummary({ view, date, scope }: RosterSelection, shifts: ShiftRead[]) {
  const { t } = useTranslation('roster');
  const { member } = useActiveVenue();
  const { formatCurrency } = useVenueFormat();
  const isManager = useHasRole('manager');
  const { width, fontScale } = useWindowDimensions();
  const { data: cost } = useQuery({
    ...getPlannedCostOptions({ query: scope }),
    enabled: isManager,
  });

  const shownShifts = shifts.filter(
    (shift) =>
      (view !== 'day' || shift.date === date) && (view !== 'mine' || shift.memberId === member.id),
  );
  if (shownShifts.length === 0) return t('summary.none');
  const hours = formatPlannedHours(sumHours(shownShifts));
  if (view === 'mine') return joinDetails(t('shiftCount', { count: shownShifts.length }), hours);

  const amount =
    view === 'day' ? cost?.byDay.find((day) => day.date === date)?.cost : cost?.totalCost;
  const missingRateCount = countMembers(
    shownShifts.filter(({ memberId }) => memberId && cost?.memberIdsWithoutRate.includes(memberId)),
  );
  const missingRates =
    missingRateCount > 0 && t('summary.missingRates', { count: missingRateCount });
  if (!amount) {
    return joinDetails(
      hours,
      missingRates || t('summary.people', { count: countMembers(shownShifts) }),
    );
  }

  const formattedAmount = formatCurrency(amount, 'whole');
  const plannedCost = t('summary.cost', { amount: formattedAmount });
  if (width / fontScale >= MIN_FULL_SUMMARY_WIDTH)
    return joinDetails(hours, plannedCost, missingRates);
  return missingRates
    ? joinDetails(plannedCost, missingRates)
    : joinDetails(hours, formattedAmount);
}
