import {
  createSessionSchema,
  createSessionValues,
  listChanges,
  type SessionDraft,
  type SessionValues,
} from './sessionForm';

const ZONE = 'Europe/London';
const DRAFT: SessionDraft = {
  date: '2027-01-11',
  punches: [
    { id: 'in', type: 'in', effectiveAt: '2027-01-11T09:00:40Z' },
    { id: 'start', type: 'break_start', effectiveAt: '2027-01-11T12:00:00Z' },
    { id: 'end', type: 'break_end', effectiveAt: '2027-01-11T12:30:00Z' },
    { id: 'out', type: 'out', effectiveAt: '2027-01-11T17:00:00Z' },
  ],
};
const VALUES = { ...createSessionValues(DRAFT, ZONE), reason: 'Forgot' };

function listErrors(changes: Partial<SessionValues>) {
  const { error } = createSessionSchema(DRAFT, ZONE).safeParse({ ...VALUES, ...changes });
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T09:00:00Z') }));

it('replaces only the punch whose time changed', () => {
  const values = { ...VALUES, clockOut: { punchId: 'out', time: '16:00' } };

  expect(listChanges(values, DRAFT, ZONE)).toEqual([
    { punchId: 'out', type: 'out', effectiveAt: '2027-01-11T16:00:00.000Z' },
  ]);
});

it('voids both punches of a removed break', () => {
  expect(listChanges({ ...VALUES, breaks: [] }, DRAFT, ZONE)).toEqual([
    { punchId: 'start', type: 'break_start' },
    { punchId: 'end', type: 'break_end' },
  ]);
});

it('puts an earlier time on the next day, across a clock change', () => {
  const draft = { date: '2027-03-27', punches: [] };
  const times = { clockIn: { time: '23:00' }, clockOut: { time: '07:00' } };

  const changes = listChanges({ ...createSessionValues(draft, ZONE), ...times }, draft, ZONE);

  expect(changes.map(({ effectiveAt }) => effectiveAt)).toEqual([
    '2027-03-27T23:00:00.000Z',
    '2027-03-28T06:00:00.000Z',
  ]);
});

describe('in the hour that repeats when the clocks go back', () => {
  // The break is from 01:45 BST to 01:15 GMT.
  const draft: SessionDraft = {
    date: '2027-10-30',
    punches: [
      { id: 'in', type: 'in', effectiveAt: '2027-10-30T22:00:00Z' },
      { id: 'start', type: 'break_start', effectiveAt: '2027-10-31T00:45:00Z' },
      { id: 'end', type: 'break_end', effectiveAt: '2027-10-31T01:15:00Z' },
      { id: 'out', type: 'out', effectiveAt: '2027-10-31T07:00:00Z' },
    ],
  };

  it('keeps a break that spans the clock change', () => {
    const clockOut = { punchId: 'out', time: '06:00' };

    expect(listChanges({ ...createSessionValues(draft, ZONE), clockOut }, draft, ZONE)).toEqual([
      { punchId: 'out', type: 'out', effectiveAt: '2027-10-31T06:00:00.000Z' },
    ]);
  });

  it('takes the second occurrence of a time whose first precedes the previous punch', () => {
    const clockOut = { punchId: 'out', time: '01:50' };

    expect(listChanges({ ...createSessionValues(draft, ZONE), clockOut }, draft, ZONE)).toEqual([
      { punchId: 'out', type: 'out', effectiveAt: '2027-10-31T01:50:00.000Z' },
    ]);
  });
});

it('never fills a missing clock-out from the roster', () => {
  const shift = { start: '2027-01-11T09:00:00Z', end: '2027-01-11T17:00:00Z' };
  const draft = { ...DRAFT, punches: DRAFT.punches.slice(0, 1), shift };

  expect(createSessionValues(draft, ZONE).clockOut.time).toBe('');
});

it('refuses a clock-out before the clock-in', () => {
  expect(listErrors({ clockOut: { time: '08:00' } })).toEqual([
    'clockOut.time: Check the order of the times',
  ]);
});

it('accepts more than 16 hours once that is confirmed', () => {
  expect(listErrors({ clockOut: { time: '02:00' }, isLongShift: true })).toEqual([]);
});

it('refuses a time in the future', () => {
  expect(listErrors({ date: '2027-01-12' })).toEqual(["breaks.0.start.time: That's in the future"]);
});

it('needs the end of a break that a clock-out follows', () => {
  expect(listErrors({ breaks: [{ start: { time: '12:00' }, end: { time: '' } }] })).toEqual([
    'breaks.0.end.time: Enter a time like 09:30 or 14:30',
  ]);
});
