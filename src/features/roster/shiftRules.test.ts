import type { ShiftRead, TeamMemberRead } from '@/api/generated';

import { findUnavailabilityConflict } from './absences/unavailability';
import { getCoverState } from './detail/coverState';
import { listSwapCandidates } from './detail/swapCandidates';
import { buildFormValues, createShiftSchema } from './editing/shiftForm';
import type { GridWeek } from './grid/gridCells';
import { buildGridRows } from './grid/gridRows';
import { formatCompactTime } from './rosterFormat';
import {
  buildInterval,
  findOverlappingShift,
  findOvertimeTotal,
  getIntervalHours,
  moveShift,
  sumHours,
} from './shiftRules';

const LONDON = 'Europe/London';

function buildShift(
  date: string,
  startTime: string,
  endTime: string,
  memberId = 'amara',
): ShiftRead {
  const interval = buildInterval(date, startTime, endTime, LONDON);
  return {
    ...interval,
    id: `${memberId} ${date} ${startTime}`,
    venueId: 'venue',
    memberId,
    departmentId: 'kitchen',
    date,
    hours: getIntervalHours(interval),
    roleLabel: '',
    note: '',
    status: 'published',
  };
}

it.each([
  ['2027-03-27', 7],
  ['2027-10-30', 9],
])('counts a night from %s across the clock change as %i hours', (date, expectedHours) => {
  expect(buildShift(date, '23:00', '07:00').hours).toBe(expectedHours);
});

it('keeps the local times of a shift that moves past a clock change', () => {
  const target = { memberId: 'ben', date: '2027-03-28' };

  expect(moveShift(buildShift('2027-03-26', '17:00', '00:30'), target, LONDON)).toMatchObject({
    start: '2027-03-28T16:00:00.000Z',
    end: '2027-03-28T23:30:00.000Z',
  });
});

it.each([
  ['16:00', true],
  ['17:00', false],
])('decides that a shift from %s overlaps 09:00–17:00: %s', (startTime, isOverlapping) => {
  const shifts = [buildShift('2027-01-13', '09:00', '17:00')];

  const overlap = findOverlappingShift(buildShift('2027-01-13', startTime, '20:00'), shifts);

  expect(overlap !== undefined).toBe(isOverlapping);
});

it.each([
  ['09:00', 'The end must be after the start'],
  ['01:01', 'A shift can be at most 16 hours'],
  ['01:00', undefined],
])('validates a shift from 09:00 to %s', (endTime, expectedMessage) => {
  const values = buildFormValues(
    { date: '2027-01-13', memberId: null, departmentId: 'kitchen' },
    LONDON,
  );

  const { error } = createShiftSchema(LONDON).safeParse({ ...values, endTime });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});

it.each([
  ['15:30', 'en-GB', '15:30'],
  ['15:30', 'en-US', '3:30p'],
  ['09:00', 'en-US', '9a'],
])('shortens %s in %s to %s', (time, locale, expectedText) => {
  expect(formatCompactTime(time, locale)).toBe(expectedText);
});

it('offers only the swaps that leave both members without an overlap', () => {
  const shift = buildShift('2027-01-13', '09:00', '17:00');
  const freeDayShift = buildShift('2027-01-15', '09:00', '17:00', 'ben');
  const shifts = [
    shift,
    buildShift('2027-01-14', '09:00', '17:00'),
    buildShift('2027-01-14', '12:00', '20:00', 'ben'),
    freeDayShift,
  ];
  const members = ['amara', 'ben'].map((id) => ({ id, departmentIds: ['kitchen'] }));

  expect(listSwapCandidates(shift, shifts, members, new Date('2027-01-12'))).toEqual([
    freeDayShift,
  ]);
});

it.each([
  [2, '06:00', '09:00', false],
  [2, '06:00', '09:01', true],
  [2, '00:00', '00:00', true],
  [1, '22:00', '10:00', true],
  [3, '00:00', '00:00', false],
])(
  'decides that weekday %i from %s to %s conflicts with Wednesday 09:00–17:00: %s',
  (weekday, startTime, endTime, isConflict) => {
    const shift = buildShift('2027-01-13', '09:00', '17:00');
    const periods = [{ weekday, startTime, endTime }];

    const conflict = findUnavailabilityConflict(periods, shift.date, shift, LONDON);

    expect(conflict !== undefined).toBe(isConflict);
  },
);

it.each([
  ['amara', null, 'swapProposed'],
  ['ben', null, 'swapReceived'],
  ['manager', null, 'swapProposedByOther'],
  ['amara', 'ben', 'offerAccepted'],
  ['ben', 'ben', 'claimed'],
  ['manager', 'ben', 'swapAcceptedByOther'],
])('shows %s a swap with the claimant %s as %s', (id, claimantId, expectedState) => {
  const shift = buildShift('2027-01-13', '09:00', '17:00');
  const swapShift = buildShift('2027-01-15', '09:00', '17:00', 'ben');
  const cover = { shift, swapShift, claimantId, canClaim: false };

  expect(getCoverState(shift, cover, { id, departmentIds: [] }, new Date())).toBe(expectedState);
});

describe('overtime', () => {
  const ownShift = buildShift('2027-01-13', '09:00', '17:00');
  const shift = buildShift('2027-01-15', '09:00', '17:00', 'ben');

  it.each([
    [15.5, 16],
    [16, null],
    [null, null],
  ])('reports a claim for 16 hours at threshold %s as %s', (thresholdHours, expectedHours) => {
    const transfer = { memberId: 'amara', shift };

    expect(findOvertimeTotal(transfer, [ownShift, shift], thresholdHours)).toBe(expectedHours);
  });

  it('does not report a swap that adds no hours', () => {
    const transfer = { memberId: 'amara', shift, releasedShift: ownShift };

    expect(findOvertimeTotal(transfer, [ownShift, shift], 4)).toBeNull();
  });

  it('sums hours without binary rounding error', () => {
    const shifts = [8.3, 8.3, 8.3, 7.4, 7.7].map((hours) => ({ ...shift, hours }));

    expect(sumHours(shifts)).toBe(40);
  });
});

describe('the week grid', () => {
  const shift = buildShift('2027-01-13', '09:00', '17:00');

  function buildMember(id: string, displayName: string) {
    return { id, displayName, departmentIds: [] as string[], active: true } as TeamMemberRead;
  }

  function buildMemberRows(fields: Partial<GridWeek>) {
    const week: GridWeek = {
      range: { startDate: '2027-01-13', endDate: '2027-01-13' },
      shifts: [shift],
      members: [buildMember('amara', 'Amara Okafor')],
      departments: [],
      timeOff: [],
      unavailability: [],
      coverEntries: [],
      timezone: LONDON,
      ...fields,
    };
    const options = { departmentId: undefined, includesUnscheduledMembers: true };
    return buildGridRows(week, options).filter((row) => row.kind === 'member');
  }

  it('adds the last name only to a shared first name', () => {
    const names = ['Ana Garcia', 'Ana Gomez', 'Anand Rao'];

    const rows = buildMemberRows({
      shifts: [],
      members: names.map((name) => buildMember(name, name)),
    });

    expect(rows.map((row) => row.nameLines)).toEqual([
      ['Ana', 'Garcia'],
      ['Ana', 'Gomez'],
      ['Anand'],
    ]);
  });

  it('labels a removed member in full', () => {
    const departments = [{ id: 'kitchen' }] as GridWeek['departments'];

    const [row] = buildMemberRows({ members: [], departments });

    expect(row?.nameLines).toEqual(['Former', 'member']);
  });

  it('marks an offered shift', () => {
    const coverEntries = [{ shift, swapShift: null, claimantId: null, canClaim: false }];

    const [row] = buildMemberRows({ coverEntries });

    expect(row?.cells[0]?.shifts[0]?.marker).toBe('cover');
  });

  it("marks a shift during its member's unavailability", () => {
    const unavailability = [
      { memberId: 'amara', weekday: 2, startTime: '16:00', endTime: '20:00' },
    ];

    const [row] = buildMemberRows({ unavailability });

    expect(row?.cells[0]?.shifts[0]?.marker).toBe('conflict');
  });
});
