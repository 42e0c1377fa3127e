import { millisecondsInMinute } from 'date-fns/constants';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import type { UpcomingShift } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { formatMinutes } from '@/lib/dateFormat';
import { getMinutesBetween } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useVenueFormat } from '@/store/useVenueFormat';

import { ClockSlotsContext } from './clockSlots';
import { type ClockSession, getDurationMs } from './clockState';
import type { Clock } from './useClock';
import type { PunchActions } from './usePunchButtons';

/** This long after the rostered end, the member has probably forgotten to clock out. */
const OVERRUN_WARNING_MINUTES = 2 * 60;

interface ClockOutSheetProps {
  session: ClockSession;
  shift: UpcomingShift | undefined;
  actions: PunchActions;
}

/** A sheet keeps its button in view, however long the reminders are. */
function ClockOutSheet({ session, shift, actions }: ClockOutSheetProps) {
  const { t } = useTranslation('time_clock');
  const { formatTime } = useVenueFormat();
  const { ClockOutReminders } = use(ClockSlotsContext);
  const nowMs = useNow().getTime();
  const workedMs = getDurationMs(session, 'on_shift', nowMs);
  const isOnBreak = session.lastPunch.type === 'break_start';
  return (
    <FormSheet
      title={t('clockOut.title')}
      submit={{ label: t('actions.out'), onPress: actions.confirmClockOut }}
      onClose={actions.closeDialog}
    >
      <Text>
        {t(isOnBreak ? 'clockOut.messageOnBreak' : 'clockOut.message', {
          duration: formatMinutes(workedMs / millisecondsInMinute),
          time: formatTime(session.clockIn.effectiveAt),
        })}
      </Text>
      {shift && getMinutesBetween(shift.end, nowMs) >= OVERRUN_WARNING_MINUTES && (
        <Banner isInline message={t('clockOut.overrun', { time: formatTime(shift.end) })} />
      )}
      {ClockOutReminders && <ClockOutReminders />}
    </FormSheet>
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
    return <ClockOutSheet session={clock.session} shift={clock.shift} actions={actions} />;
  }
  return <NotClockedInDialog actions={actions} />;
}
