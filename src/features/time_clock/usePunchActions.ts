import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/components/toast';
import { prefetchMyHours } from '@/features/timesheets/prefetchMyHours';
import { useActiveVenue } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import type { Clock } from './useClock';
import { type PunchActions, usePunchButtons } from './usePunchButtons';

/** The clock buttons of the signed-in member. Render `ClockOutDialogs` with the result. */
export function usePunchActions({ state }: Clock): PunchActions {
  const { t } = useTranslation('time_clock');
  const { formatTime } = useVenueFormat();
  const activeVenue = useActiveVenue();
  return usePunchButtons({
    state,
    onSent({ type, status, at }) {
      showSuccessToast(
        t(`outcomes.${status}`, { punch: t(`punches.${type}`), time: formatTime(at) }),
      );
      // Otherwise the cached timesheet shows this work session as open until the next prefetch.
      if (type === 'out' && status === 'saved') void prefetchMyHours(activeVenue);
    },
  });
}
