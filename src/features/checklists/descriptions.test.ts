import { describeSchedule } from './descriptions';

describe('describeSchedule', () => {
  const dueTimes = { dueTime: '12:00', extraDueTimes: [] };

  it('describes a weekly schedule as recurring', () => {
    const schedule = { kind: 'weekly' as const, days: [0, 3], date: null };

    expect(describeSchedule({ ...dueTimes, schedule })).toBe('Every Mon, Thu at 12:00');
  });

  it('describes a single run by its date', () => {
    const schedule = { kind: 'once' as const, days: [], date: '2027-01-18' };

    expect(describeSchedule({ ...dueTimes, schedule })).toMatch(/^Mon\s18\sJan at 12:00$/);
  });
});
