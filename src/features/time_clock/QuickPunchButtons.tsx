import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PunchType } from '@/api/generated';
import type { ButtonProps, ButtonVariant } from '@/components/Button';

import { ClockOutDialogs } from './ClockOutDialogs';
import { PunchButton } from './PunchButton';
import type { Clock } from './useClock';
import { usePunchActions } from './usePunchActions';

/** How long a tapped button keeps its position, so that a second tap lands on it again. */
export const REPEAT_GUARD_MS = 2000;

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
  const { t } = useTranslation('time_clock');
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
  };
  const nextTypes = { off: 'in', on_shift: 'break_start', on_break: 'break_end' } as const;
  const type = guardedType ?? nextTypes[clock.state];
  const isDone = type !== nextTypes[clock.state];
  const sharedProps = { actions, size };

  return (
    <View className="flex-row gap-2">
      <PunchButton
        {...sharedProps}
        {...(isDone && { label: t(`punches.${type}`), icon: 'checkmark' })}
        type={type}
        variant={isDone || type === 'break_start' ? otherVariant : mainVariant}
      />
      {type !== 'in' && (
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
