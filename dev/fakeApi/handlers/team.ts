import type {
  InviteCreate,
  InviteRead,
  MemberRateRead,
  MemberRead,
  MemberUpdate,
  TeamMemberRead,
} from '@/api/generated';
import { isRoleAtLeast } from '@/store/activeVenue';

import { createSession, type FakeState, getEmail } from '../state';
import { findRecord, getRecord, type Handlers, Refusal } from '../types';

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const STARTING_RATE = { id: 'rate-starting', effectiveDate: '2026-01-05', hourlyRate: 14 };

export function createTeamHandlers(state: FakeState): Handlers<'team'> {
  const ratesByMemberId = new Map(state.members.map(({ id }) => [id, [STARTING_RATE]]));
  const payrollIdsByMemberId = new Map<string, string | null>();
  let invites: InviteRead[] = [];
  let inviteCount = 0;

  const listRates = (memberId: string): MemberRateRead[] => ratesByMemberId.get(memberId) ?? [];

  function describeMember(member: MemberRead, caller: MemberRead): TeamMemberRead {
    if (!isRoleAtLeast(caller.role, 'manager')) return member;
    return {
      ...member,
      hourlyRate: listRates(member.id)[0]?.hourlyRate ?? null,
      payrollId: payrollIdsByMemberId.get(member.id) ?? null,
      email: member.userId && getEmail(member),
      isPinLocked: false,
    };
  }

  function applyUpdate(member: MemberRead, update: MemberUpdate): MemberRead {
    const { hourlyRate, rateEffectiveDate, payrollId, pin, ...fields } = update;
    if (typeof hourlyRate === 'number') {
      const effectiveDate = rateEffectiveDate ?? STARTING_RATE.effectiveDate;
      const rates = listRates(member.id);
      const rate = { id: `rate-${rates.length}`, effectiveDate, hourlyRate };
      ratesByMemberId.set(member.id, [rate, ...rates]);
    }
    if (payrollId !== undefined) payrollIdsByMemberId.set(member.id, payrollId || null);
    if (pin !== undefined) member.hasPin = pin !== null;
    return Object.assign(member, fields);
  }

  function addInvite(
    { id, role, departmentIds = [] }: InviteCreate,
    memberId: string | null = null,
  ) {
    const existingInvite = findRecord(invites, id);
    if (existingInvite) return existingInvite;
    inviteCount += 1;
    const invite: InviteRead = {
      id: id ?? `invite-${inviteCount}`,
      venueId: state.venue.id,
      code: `HARB${2221 + inviteCount}`,
      role,
      departmentIds,
      memberId,
      expiresAt: new Date(Date.now() + INVITE_LIFETIME_MS).toISOString(),
      usedBy: null,
    };
    invites.unshift(invite);
    return invite;
  }

  return {
    listMembers: ({ member: caller }) =>
      state.members.map((member) => describeMember(member, caller)),
    getMember: ({ path, member }) =>
      describeMember(getRecord(state.members, path.member_id), member),
    createMember({ body, member: caller }) {
      const existingMember = findRecord(state.members, body.id);
      if (existingMember) return describeMember(existingMember, caller);
      const member: MemberRead = {
        id: body.id ?? `member-${state.members.length}`,
        venueId: state.venue.id,
        userId: null,
        displayName: body.displayName,
        role: 'staff',
        departmentIds: [],
        hasPin: false,
        active: true,
      };
      state.members.push(member);
      return describeMember(applyUpdate(member, body), caller);
    },
    updateMember: ({ path, body, member }) =>
      describeMember(applyUpdate(getRecord(state.members, path.member_id), body), member),
    listMemberRates: ({ path }) => listRates(path.member_id),
    deleteMemberRate({ path }) {
      const rates = listRates(path.member_id).filter(({ id }) => id !== path.rate_id);
      ratesByMemberId.set(path.member_id, rates);
    },
    listInvites: () => invites,
    createInvite: ({ body }) => addInvite(body),
    createInvites: ({ body }) =>
      Array.from({ length: body.count }, (_, index) =>
        addInvite({ ...body, id: body.id && `${body.id}-${index}` }),
      ),
    createMemberInvite({ path }) {
      const { id, role, departmentIds } = getRecord(state.members, path.member_id);
      return addInvite({ role, departmentIds }, id);
    },
    redeemInvite({ body, member }) {
      if (invites.some(({ code }) => code === body.code)) return { venue: state.venue, member };
      throw new Refusal('UNKNOWN_INVITE', "We don't recognise that code.", 404);
    },
    revokeInvite({ path }) {
      invites = invites.filter(({ id }) => id !== path.invite_id);
    },
    updateProfile: ({ body, member }) => createSession(applyUpdate(member, body)).user,
    updateOwnPin: ({ body, member }) => void applyUpdate(member, body),
  };
}
