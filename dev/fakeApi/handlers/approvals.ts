import type { ApprovalDecision, ApprovalRequestRead, MemberRead } from '@/api/generated';
import { isRoleAtLeast } from '@/store/activeVenue';

import type { FakeState, StoredRequest } from '../state';
import { getRecord, type Handlers, Refusal } from '../types';

type NewRequest = Pick<ApprovalRequestRead, 'kind' | 'subjectId' | 'summary'> &
  Partial<StoredRequest> & { member: MemberRead };

export function addRequest(
  state: FakeState,
  { member, ...fields }: NewRequest,
): ApprovalRequestRead {
  const request: StoredRequest = {
    id: `request-${state.approvalRequests.length + 1}`,
    status: 'pending',
    memberId: member.id,
    memberName: member.displayName,
    workDate: null,
    note: '',
    createdAt: new Date().toISOString(),
    decidedAt: null,
    decidedByName: null,
    decisionNote: '',
    canDecide: false,
    ...fields,
  };
  state.approvalRequests.push(request);
  return request;
}

export function decideRequest(
  state: FakeState,
  requestId: string,
  { isApproved, note = '' }: ApprovalDecision,
  decider: MemberRead,
): ApprovalRequestRead {
  const request = getRecord(state.approvalRequests, requestId);
  if (request.status !== 'pending') {
    throw new Refusal('ALREADY_DECIDED', 'This request has already been decided.');
  }
  request.status = isApproved ? 'approved' : 'declined';
  request.decidedAt = new Date().toISOString();
  request.decidedByName = decider.displayName;
  request.decisionNote = note;
  return request;
}

export function listRequests(state: FakeState, member: MemberRead, isPending: boolean) {
  const isManager = isRoleAtLeast(member.role, 'manager');
  return state.approvalRequests
    .filter(({ status }) => (status === 'pending') === isPending)
    .filter(
      ({ memberId, otherMemberId }) => isManager || [memberId, otherMemberId].includes(member.id),
    )
    .map(({ otherMemberId: _otherMemberId, ...request }) => ({
      ...request,
      canDecide: isManager && isPending,
    }));
}

export function createApprovalsHandlers(state: FakeState): Handlers<'approvals'> {
  return {
    listPendingRequests: ({ member }) => listRequests(state, member, true),
    listClosedRequests: ({ member }) => ({
      items: listRequests(state, member, false).reverse(),
      nextCursor: null,
    }),
  };
}
