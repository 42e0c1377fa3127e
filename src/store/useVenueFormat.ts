import { useMemo } from 'react';

import { toLocalDate } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { createVenueFormat, type VenueFormat } from '@/lib/venueFormat';

import { useActiveVenue } from './activeVenue';

/** Returns the date and money functions bound to the active venue. `today` follows midnight. */
export function useVenueFormat(): VenueFormat {
  const { venue } = useActiveVenue();
  const today = toLocalDate(useNow(), venue.timezone);
  return useMemo(() => createVenueFormat(venue, today), [venue, today]);
}
