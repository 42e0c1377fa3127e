import type { Role } from '@/api/generated';

type AssignableRole = Exclude<Role, 'owner'>;

/** Only the owner grants the manager role. Ownership itself moves by transfer. */
export function getAssignableRoles(actorRole: Role): AssignableRole[] {
  if (actorRole === 'owner') return ['staff', 'supervisor', 'manager'];
  return actorRole === 'manager' ? ['staff', 'supervisor'] : [];
}

export function canEditMember(actorRole: Role, memberRole: Role): boolean {
  return actorRole === 'owner' || getAssignableRoles(actorRole).some((role) => role === memberRole);
}
