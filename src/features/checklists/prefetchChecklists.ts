import {
  listChecklistRunsOptions,
  listChecklistTemplatesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { addDays, toLocalDate } from '@/lib/dates';
import type { ActiveVenue } from '@/store/activeVenue';

/** Caches today's and tomorrow's runs, and the templates that can be started on demand. */
export function prefetchChecklists({ venue }: ActiveVenue): Promise<unknown> {
  const today = toLocalDate(Date.now(), venue.timezone);
  return Promise.all([
    queryClient.prefetchQuery(listChecklistTemplatesOptions()),
    ...[today, addDays(today, 1)].map((date) =>
      queryClient.prefetchQuery(listChecklistRunsOptions({ query: { date } })),
    ),
  ]);
}
