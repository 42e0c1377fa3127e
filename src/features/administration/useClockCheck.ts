import { useQueries } from '@tanstack/react-query';

import { getClockStatusOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useSessionStore } from '@/store/session';

export interface ClockCheck {
  isLoading: boolean;
  /** Excludes the active venue, where `useClock` also counts the queued punches. */
  otherClockedInVenueNames: string[];
  /** The venues whose request failed. */
  uncheckedVenueNames: string[];
}

/** Loads the user's clock status at each of their venues. */
export function useClockCheck(): ClockCheck {
  const { memberships, activeVenueId } = useSessionStore();
  const venues = memberships.map(({ venue }) => venue);
  const queries = useQueries({
    queries: venues.map(({ id }) =>
      id === activeVenueId
        ? getClockStatusOptions()
        : // Live events cover only the active venue, so these replies are not reused.
          { ...getClockStatusOptions({ headers: { 'X-Venue-Id': id } }), gcTime: 0 },
    ),
  });
  const isClockedIn = (index: number) => (queries[index]?.data?.state ?? 'off') !== 'off';

  return {
    isLoading: queries.some(({ isPending }) => isPending),
    otherClockedInVenueNames: venues
      .filter(({ id }, index) => id !== activeVenueId && isClockedIn(index))
      .map(({ name }) => name),
    uncheckedVenueNames: venues
      .filter((_, index) => queries[index]?.isError && !isClockedIn(index))
      .map(({ name }) => name),
  };
}
