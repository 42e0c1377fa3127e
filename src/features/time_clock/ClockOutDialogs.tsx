import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { formatMinutes } from '@/lib/dateFormat';
import { useNow } from '@/lib/useNow';
import { useVenueFormat } from '@/store/useVenueFormat';

import { ClockSlotsContext } from './clockSlots';
import { type ClockSession, getDurationMs } from './clockState';
import type { Clock } from './useClock';
import type { PunchActions } from './usePunchButtons';

function ClockOutDialog({ session, actions }: { session: ClockSession; actions: PunchActions }) {
  const { t } = useTranslation('time_clock');
  const { formatTime } = useVenueFormat();
  const { ClockOutReminders } = use(ClockSlotsContext);
  const workedMs = getDurationMs(session, 'on_shift', useNow().getTime());
  // A reminder opens another screen. The confirmation is still here on the way back.
  const isFocused = useIsFocused();
  const isOnBreak = session.lastPunch.type === 'break_start';
  return (
    <ConfirmDialog
      isVisible={isFocused}
      title={t('clockOut.title')}
      message={t(isOnBreak ? 'clockOut.messageOnBreak' : 'clockOut.message', {
        duration: formatMinutes(workedMs / millisecondsInMinute),
        time: formatTime(session.clockIn.effectiveAt),
      })}
      confirmLabel={t('actions.out')}
      onConfirm={actions.confirmClockOut}
      onCancel={actions.closeDialog}
    >
      {ClockOutReminders && <ClockOutReminders />}
    </ConfirmDialog>
  );
}

export function NotClockedInDialog({ actions }: { actions: PunchActions }) {
  const { t } = useTranslation('time_clock');
  return (
    <ConfirmDialog
      isVisible={actions.dialog === 'notClockedIn'}
      title={t('refusals.NOT_CLOCKED_IN')}
      message={t('elsewhere.message')}
      confirmLabel={t('elsewhere.confirm')}
      onConfirm={actions.confirmClockOut}
      onCancel={actions.closeDialog}
    />
  );
}

export function ClockOutDialogs({ clock, actions }: { clock: Clock; actions: PunchActions }) {
  if (actions.dialog === 'clockOut' && clock.session) {
    return <ClockOutDialog session={clock.session} actions={actions} />;
  }
  return <NotClockedInDialog actions={actions} />;
}
