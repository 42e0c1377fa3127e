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

export function getQueryTags({ queryKey }: Pick<Query, 'queryKey'>): string[] {
  const [{ tags = [] } = {}] = queryKey as { tags?: string[] }[];
  return tags;
}

export function isQueryAffected(query: Pick<Query, 'queryKey'>, topics: readonly string[]) {
  return getQueryTags(query).some((tag) => topics.includes(tag) || AGGREGATE_TAGS.includes(tag));
}

/** Marks the queries of `topics` stale, and resolves once those on screen have refetched. */
export async function invalidateTopics(topics: readonly string[]): Promise<void> {
  if (topics.length === 0) return;
  await queryClient.invalidateQueries({ predicate: (query) => isQueryAffected(query, topics) });
}
