import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { ClockState, PunchType } from '@/api/generated';
import type { ButtonProps, ButtonVariant } from '@/components/Button';

import { ClockOutDialogs } from './ClockOutDialogs';
import { STATE_AFTER } from './clockState';
import { PunchButton } from './PunchButton';
import type { Clock } from './useClock';
import { usePunchActions } from './usePunchActions';

/** How long a tapped button keeps its position, so that a second tap lands on it again. */
export const REPEAT_GUARD_MS = 2000;

const NEXT_TYPES: Record<ClockState, PunchType> = {
  off: 'in',
  on_shift: 'break_start',
  on_break: 'break_end',
};

interface QuickPunchButtonsProps extends Pick<ButtonProps, 'size'> {
  clock: Clock;
  mainVariant: ButtonVariant;
  otherVariant: ButtonVariant;
}

/** The buttons that apply in the clock's state, for a card on Home. */
export function QuickPunchButtons({
  clock,
  mainVariant,
  otherVariant,
  size,
}: QuickPunchButtonsProps) {
  const punchActions = usePunchActions(clock);
  const [guardedType, setGuardedType] = useState<PunchType | null>(null);

  useEffect(() => {
    if (!guardedType) return;
    const timer = setTimeout(() => setGuardedType(null), REPEAT_GUARD_MS);
    return () => clearTimeout(timer);
  }, [guardedType]);

  const actions = {
    ...punchActions,
    pressButton(type: PunchType) {
      if (type !== 'out') setGuardedType(type);
      punchActions.pressButton(type);
    },
    // The confirmation's button can lie over Clock In, which appears as it closes.
    confirmClockOut() {
      setGuardedType('out');
      punchActions.confirmClockOut();
    },
  };
  const type = guardedType ?? NEXT_TYPES[clock.state];
  const isDone = STATE_AFTER[type] === clock.state;
  const sharedProps = { actions, size };

  return (
    <View className="flex-row gap-2">
      <PunchButton
        {...sharedProps}
        type={type}
        isDone={isDone}
        variant={isDone || type === 'break_start' ? otherVariant : mainVariant}
      />
      {(type === 'break_start' || type === 'break_end') && (
        <PunchButton
          {...sharedProps}
          type="out"
          variant={type === 'break_start' ? mainVariant : otherVariant}
        />
      )}
      <ClockOutDialogs clock={clock} actions={actions} />
    </View>
  );
}
