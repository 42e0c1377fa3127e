import type {
  ApprovalRequestRead,
  DepartmentRead,
  ItemRead,
  MemberRead,
  MovementEntry,
  PunchRead,
  Role,
  SessionRead,
  ShiftRead,
  VenueRead,
} from '@/api/generated';

import { createItems } from './items';
import { getRecord, Refusal } from './types';

/** `otherMemberId` is the second member of a swap, who also sees the request. */
export type StoredRequest = ApprovalRequestRead & { otherMemberId?: string | null };

/** The data that several features share. A feature keeps its own records in its handler file. */
export interface FakeState {
  venue: VenueRead;
  departments: DepartmentRead[];
  members: MemberRead[];
  shifts: ShiftRead[];
  approvalRequests: StoredRequest[];
  punches: PunchRead[];
  items: ItemRead[];
  /** Oldest first. One with a `reviewStatus` has not changed the stock. */
  movements: MovementEntry[];
}

export const FAKE_PASSWORD = 'password';
const FAKE_PIN = '1234';
export const VENUE_ID = 'venue-harbour';
export const KITCHEN_ID = 'department-kitchen';
export const FRONT_OF_HOUSE_ID = 'department-front-of-house';

const TOKEN_PREFIX = 'token-';

function buildMember(
  key: string,
  displayName: string,
  role: Role,
  departmentId: string,
): MemberRead {
  return {
    id: `member-${key}`,
    venueId: VENUE_ID,
    userId: `user-${key}`,
    displayName,
    role,
    departmentIds: [departmentId],
    hasPin: true,
    active: true,
  };
}

function buildDepartment(id: string, name: string, color: string): DepartmentRead {
  return { id, venueId: VENUE_ID, name, color, archived: false };
}

export function createFakeState(): FakeState {
  return {
    venue: {
      id: VENUE_ID,
      name: 'The Harbour Hotel',
      type: 'hotel',
      timezone: 'Europe/London',
      currency: 'GBP',
      weekStartDay: 0,
      overtimeThresholdHours: null,
      staffCanManageStock: false,
      createdAt: '2026-01-05T09:00:00Z',
    },
    departments: [
      buildDepartment(KITCHEN_ID, 'Kitchen', '#c2410c'),
      buildDepartment(FRONT_OF_HOUSE_ID, 'Front of house', '#0369a1'),
    ],
    approvalRequests: [],
    punches: [],
    items: createItems(VENUE_ID),
    movements: [],
    shifts: [],
    members: [
      buildMember('owner', 'Olivia Grant', 'owner', FRONT_OF_HOUSE_ID),
      buildMember('manager', 'Marcus Reid', 'manager', FRONT_OF_HOUSE_ID),
      buildMember('supervisor', 'Ben Hartley', 'supervisor', KITCHEN_ID),
      buildMember('staff', 'Amara Okafor', 'staff', KITCHEN_ID),
      buildMember('server', 'Lucía Moreno', 'staff', FRONT_OF_HOUSE_ID),
    ],
  };
}

export function getMemberByRole(state: FakeState, role: Role): MemberRead {
  return getRecord(state.members, `member-${role}`);
}

/** `member-staff` signs in as staff@shiftbell.test. */
export function getEmail({ id }: MemberRead): string {
  return `${id.replace('member-', '')}@shiftbell.test`;
}

export function createSession(member: MemberRead): SessionRead {
  const { id, userId, displayName } = member;
  return {
    token: TOKEN_PREFIX + id,
    user: { id: userId ?? id, email: getEmail(member), displayName, mustSetPassword: false },
  };
}

/** Returns the member behind a session token, or behind a kiosk's member and PIN headers. */
export function getCaller(
  state: FakeState,
  headers: Record<string, string | undefined>,
): MemberRead {
  const kioskMemberId = headers['X-Member-Id'];
  if (kioskMemberId) {
    if (headers['X-Member-Pin'] === FAKE_PIN) return getRecord(state.members, kioskMemberId);
    throw new Refusal('WRONG_PIN', "That PIN isn't right. Try again.", 403);
  }
  const member = state.members.find(
    ({ id }) => headers.Authorization === `Bearer ${TOKEN_PREFIX}${id}`,
  );
  if (!member) throw new Refusal('UNAUTHENTICATED', 'Please sign in again.', 401);
  return member;
}
