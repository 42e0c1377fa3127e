import { isQueryAffected } from './topics';

test.each([
  { tag: 'roster', topic: 'roster', isAffected: true },
  { tag: 'dashboard', topic: 'waste', isAffected: true },
  { tag: 'time_clock', topic: 'roster', isAffected: true },
  { tag: 'timesheets', topic: 'roster', isAffected: true },
  { tag: 'checklists', topic: 'team', isAffected: true },
  { tag: 'approvals', topic: 'team', isAffected: true },
  { tag: 'inventory', topic: 'team', isAffected: true },
  { tag: 'notifications', topic: 'team', isAffected: true },
  { tag: 'waste', topic: 'team', isAffected: true },
  { tag: 'posts', topic: 'venues', isAffected: true },
  { tag: 'time_clock', topic: 'venues', isAffected: true },
  { tag: 'roster', topic: 'time_clock', isAffected: false },
])('the $topic topic affects a $tag query: $isAffected', ({ tag, topic, isAffected }) => {
  expect(isQueryAffected({ queryKey: [{ tags: [tag] }] }, [topic])).toBe(isAffected);
});
