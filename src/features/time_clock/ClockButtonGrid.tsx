import { View } from 'react-native';

import type { ClockState, PunchType } from '@/api/generated';
import type { ButtonVariant } from '@/components/Button';

import { PunchButton } from './PunchButton';
import type { PunchActions } from './usePunchButtons';

const BUTTON_ROWS: PunchType[][] = [
  ['in', 'out'],
  ['break_start', 'break_end'],
];
/** A button that is absent here is muted, and says why when it is tapped. */
const BUTTON_VARIANTS: Record<ClockState, Partial<Record<PunchType, ButtonVariant>>> = {
  off: { in: 'primary' },
  on_shift: { out: 'primary', break_start: 'secondary' },
  on_break: { break_end: 'primary', out: 'secondary' },
};

/** The four clock buttons, in fixed positions. */
export function ClockButtonGrid({ state, actions }: { state: ClockState; actions: PunchActions }) {
  return BUTTON_ROWS.map((types) => (
    <View key={types[0]} className="flex-row gap-2">
      {types.map((type) => (
        <PunchButton
          key={type}
          type={type}
          actions={actions}
          variant={BUTTON_VARIANTS[state][type] ?? 'muted'}
        />
      ))}
    </View>
  ));
}
