import { Icon } from '@/components/Icon';

import type { UnavailabilityExtent } from './gridCells';

export function UnavailabilityIcon({ extent }: { extent: UnavailabilityExtent }) {
  const name = extent === 'allDay' ? 'ban-outline' : 'time-outline';
  return <Icon name={name} size={16} color="textMuted" />;
}
