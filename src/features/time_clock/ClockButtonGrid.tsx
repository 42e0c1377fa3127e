import { View } from 'react-native';

import type { ClockState, PunchType } from '@/api/generated';
import type { ButtonVariant } from '@/components/Button';
import { splitIntoRows } from '@/lib/collections';

import { PunchButton } from './PunchButton';
import type { PunchActions } from './usePunchButtons';

const PUNCH_TYPES: PunchType[] = ['in', 'out', 'break_start', 'break_end'];
/** A button that is absent here is muted, and says why when it is tapped. */
const BUTTON_VARIANTS: Record<ClockState, Partial<Record<PunchType, ButtonVariant>>> = {
  off: { in: 'primary' },
  on_shift: { out: 'primary', break_start: 'secondary' },
  on_break: { break_end: 'primary', out: 'secondary' },
};

interface ClockButtonGridProps {
  state: ClockState;
  actions: PunchActions;
  columnCount?: 2 | 4;
}

/** The four clock buttons, in fixed positions. */
export function ClockButtonGrid({ state, actions, columnCount = 2 }: ClockButtonGridProps) {
  return splitIntoRows(PUNCH_TYPES, columnCount).map((types) => (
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
