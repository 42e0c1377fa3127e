import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

import type { ShiftMarker } from './gridCells';

export function MarkerIcon({ marker }: { marker: ShiftMarker }) {
  const isConflict = marker === 'conflict';
  return (
    <View
      className={clsx(
        'h-3.5 w-3.5 items-center justify-center rounded-full',
        isConflict ? 'bg-danger' : 'bg-primary',
      )}
    >
      <Icon name={isConflict ? 'alert' : 'swap-horizontal'} size={10} color="surface" />
    </View>
  );
}
