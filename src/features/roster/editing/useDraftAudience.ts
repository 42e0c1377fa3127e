import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { useMembers } from '@/features/team/useMembers';
import { useActiveVenue } from '@/store/activeVenue';

/** Returns "3 people will be notified". An open shift notifies its whole department. */
export function useDraftAudience(drafts: readonly ShiftRead[]): string {
  const { t } = useTranslation('roster');
  const { member: currentMember } = useActiveVenue();
  const { data: members = [] } = useMembers();
  const recipients = members.filter(
    ({ id, userId, departmentIds }) =>
      id !== currentMember.id &&
      userId !== null &&
      drafts.some(({ memberId, departmentId }) =>
        memberId === null ? departmentIds.includes(departmentId) : memberId === id,
      ),
  );
  return t('publish.audience', { count: recipients.length });
}
