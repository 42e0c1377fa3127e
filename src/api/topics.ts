import type { Query } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/** The OpenAPI tag of a feature's routes, which is also the topic of its live events. */
export type Topic =
  | 'approvals'
  | 'auth'
  | 'checklists'
  | 'inventory'
  | 'kiosk'
  | 'notifications'
  | 'posts'
  | 'roster'
  | 'sops'
  | 'team'
  | 'time_clock'
  | 'timesheets'
  | 'venues'
  | 'waste';

/** These routes combine the data of several features, so every topic affects them. */
const AGGREGATE_TAGS = ['dashboard', 'reports', 'kiosk'];

/** The other topics that change a tag's replies: the clock, for one, lists the member's shifts. */
const DEPENDENCIES_BY_TAG: Record<string, Topic[] | undefined> = {
  approvals: ['team'],
  checklists: ['sops', 'team'],
  inventory: ['team'],
  notifications: ['team'],
  posts: ['team', 'venues'],
  sops: ['team'],
  // After a `team` event, the clock's refusal ends a kiosk session whose PIN was replaced.
  time_clock: ['roster', 'team', 'venues'],
  timesheets: ['roster', 'venues'],
  waste: ['team'],
};

export function getQueryTags({ queryKey }: Pick<Query, 'queryKey'>): string[] {
  const [{ tags = [] } = {}] = queryKey as { tags?: string[] }[];
  return tags;
}

export function isQueryAffected(query: Pick<Query, 'queryKey'>, topics: readonly string[]) {
  return getQueryTags(query).some(
    (tag) =>
      AGGREGATE_TAGS.includes(tag) ||
      [tag, ...(DEPENDENCIES_BY_TAG[tag] ?? [])].some((topic) => topics.includes(topic)),
  );
}

/** TanStack Query does not restart a first load, whose reply may predate the change. */
function invalidateAfterFirstLoad(query: Query): void {
  if (query.state.data !== undefined || query.state.fetchStatus !== 'fetching') return;
  query.fetch().then(
    () => queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }),
    // A failed load leaves no stale data, and its screen shows the error.
    () => undefined,
  );
}

/** Marks the queries of `topics` stale, and resolves once those on screen have refetched. */
export async function invalidateTopics(topics: readonly string[]): Promise<void> {
  if (topics.length === 0) return;
  const predicate = (query: Query) => isQueryAffected(query, topics);
  queryClient.getQueryCache().findAll({ predicate }).forEach(invalidateAfterFirstLoad);
  await queryClient.invalidateQueries({ predicate });
}
