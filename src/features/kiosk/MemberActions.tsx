import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { KioskMember } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { ClockOutReminders } from '@/features/posts/ClockOutReminders';
import { HandoverNotes } from '@/features/posts/HandoverNotes';
import { ClockButtonGrid } from '@/features/time_clock/ClockButtonGrid';
import { ClockNotices } from '@/features/time_clock/ClockNotices';
import { NotClockedInDialog } from '@/features/time_clock/ClockOutDialogs';
import { useClock } from '@/features/time_clock/useClock';
import { type SentPunch, usePunchButtons } from '@/features/time_clock/usePunchButtons';
import { formatTime } from '@/lib/dateFormat';
import { playHaptic } from '@/lib/haptics';
import { useSessionStore } from '@/store/session';
import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

import { KioskPanel } from './KioskPanel';
import { setKioskStep, showMemberList, useKioskStep } from './kioskStep';
import { PanelAvatar } from './PanelAvatar';
import { StaffShortcuts } from './StaffShortcuts';

/** Ordinary staff screens need a connection and a PIN that the server has verified. */
function useHasStaffAccess(): boolean {
  const isUnlocked = useSessionStore(({ kioskUnlock }) => kioskUnlock !== null);
  return useIsOnline() && isUnlocked;
}

/** A tablet in landscape is too short for the phone's column, so the actions use fewer rows. */
function useIsLandscapeTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width > MAX_CONTENT_WIDTH;
}

/** Requires a verified PIN, since it reads the member's own data. */
function MemberNotices() {
  return (
    <>
      <ClockNotices clock={useClock()} />
      <HandoverNotes />
    </>
  );
}

interface MemberActionsProps {
  member: KioskMember;
  pin: string;
  timezone: string;
}

export function MemberActions({ member, pin, timezone }: MemberActionsProps) {
  const { t } = useTranslation(['kiosk', 'time_clock']);
  const step = useKioskStep();
  const hasStaffAccess = useHasStaffAccess();
  const isWide = useIsLandscapeTablet();
  const { id, displayName, state, clockInAt } = member;
  const actions = usePunchButtons({
    state,
    kioskMember: { id, pin, displayName },
    onSent: showResult,
  });

  function showResult({ type, at, status, punch }: SentPunch) {
    // The next member may already be at the kiosk.
    if (useKioskStep.getState() !== step) return;
    playHaptic('success');
    const earlyPunchId = punch?.isEarly && status === 'pendingReview' ? punch.id : undefined;
    setKioskStep({
      name: 'confirmation',
      memberId: id,
      result: { type, at, status, earlyPunchId },
    });
  }

  return (
    <KioskPanel
      figure={<PanelAvatar member={member} />}
      title={displayName}
      message={t(`actions.${state}`, { time: clockInAt ? formatTime(clockInAt, timezone) : '' })}
      link={{ label: t('backToNames'), onPress: showMemberList }}
      isWide={isWide}
    >
      <View className="gap-2 pt-1">
        <ClockButtonGrid state={state} actions={actions} columnCount={isWide ? 4 : 2} />
      </View>
      {hasStaffAccess ? (
        <>
          <MemberNotices />
          <StaffShortcuts columnCount={isWide ? 4 : 3} />
        </>
      ) : (
        <Text variant="caption" className="text-center">
          {t('actions.offline')}
        </Text>
      )}
      <NotClockedInDialog actions={actions} />
      <FormSheet
        isVisible={actions.dialog === 'clockOut'}
        title={t('time_clock:clockOut.title')}
        subtitle={displayName}
        submit={{ label: t('time_clock:actions.out'), onPress: actions.confirmClockOut }}
        onClose={actions.closeDialog}
      >
        {state === 'on_break' && <Text>{t('actions.endsBreak')}</Text>}
        {hasStaffAccess && <ClockOutReminders />}
      </FormSheet>
    </KioskPanel>
  );
}
