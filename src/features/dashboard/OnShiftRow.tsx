import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { OpenSession } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { useMembers } from '@/features/team/useMembers';
import { useCanOpenTimesheet } from '@/features/timesheets/useCanOpenTimesheet';
import { formatMinutes } from '@/lib/dateFormat';
import { getMinutesBetween } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useVenueFormat } from '@/store/useVenueFormat';

function SessionBadge({ session }: { session: OpenSession }) {
  const { t } = useTranslation('dashboard');
  const workedMinutes = getMinutesBetween(session.clockInAt, useNow()) - session.breakMinutes;

  if (session.isAwaitingOverride) return <Badge tone="warning" label={t('onShift.early')} />;
  if (session.state === 'on_break') return <Badge tone="warning" label={t('onShift.onBreak')} />;
  return <Badge tone="success" label={formatMinutes(workedMinutes)} />;
}

export function OnShiftRow({ session }: { session: OpenSession }) {
  const { t } = useTranslation('dashboard');
  const { formatTime } = useVenueFormat();
  const canOpenTimesheet = useCanOpenTimesheet();
  const member = useMembers().data?.find(({ id }) => id === session.memberId);
  const hasShift = session.roleLabel !== null;
  // A member of another department can work a shift of the supervisor's.
  const hasTimesheetLink = !member || canOpenTimesheet(member);
  const timesheetPath = `/timesheets/${session.memberId}?date=${session.workDate}`;

  return (
    <ListRow
      leading={<MemberAvatar memberId={session.memberId} name={session.displayName} />}
      title={session.displayName}
      subtitle={t('onShift.since', {
        roleLabel: session.roleLabel || t(hasShift ? 'onShift.rostered' : 'onShift.unscheduled'),
        time: formatTime(session.clockInAt),
      })}
      trailing={<SessionBadge session={session} />}
      onPress={hasTimesheetLink ? () => router.navigate(timesheetPath) : undefined}
    />
  );
}
