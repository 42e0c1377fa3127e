import type { MemberRead } from '@/api/generated';
import { operationRoutes } from '@/api/generated/operations.gen';

import type { ParsedRequest } from './http';
// server/tests/access/test_roles.py compares this list with the server's responses.
import pinOperations from './pinOperations.json';

function hasPin({ headers }: ParsedRequest): boolean {
  return headers['X-Member-Pin'] !== undefined;
}

/** True if `request` has a kiosk PIN, and the server answers its operation with 403 under any PIN. */
export function isForbiddenUnderPin(request: ParsedRequest): boolean {
  return hasPin(request) && !pinOperations.includes(request.operation);
}

/** A PIN grants the staff role only. The kiosk's own operations read the member's real role. */
export function applyPinRole(request: ParsedRequest, member: MemberRead): MemberRead {
  const isLimited = hasPin(request) && operationRoutes[request.operation].tag !== 'kiosk';
  return isLimited ? { ...member, role: 'staff' } : member;
}
