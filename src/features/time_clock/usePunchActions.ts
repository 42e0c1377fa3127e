import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/components/toast';
import { useVenueFormat } from '@/store/useVenueFormat';

import type { Clock } from './useClock';
import { type PunchActions, usePunchButtons } from './usePunchButtons';

/** The clock buttons of the signed-in member. Render `ClockOutDialogs` with the result. */
export function usePunchActions({ state }: Clock): PunchActions {
  const { t } = useTranslation('time_clock');
  const { formatTime } = useVenueFormat();
  return usePunchButtons({
    state,
    onSent: ({ type, status, at }) =>
      showSuccessToast(
        t(`outcomes.${status}`, { punch: t(`punches.${type}`), time: formatTime(at) }),
      ),
  });
}
