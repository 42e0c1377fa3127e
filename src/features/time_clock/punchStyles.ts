import type { ClockState, PunchType } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { StatusTone } from '@/theme/tones';

export const PUNCH_STYLES: Record<PunchType, { icon: IconName; tone: StatusTone }> = {
  in: { icon: 'play', tone: 'success' },
  break_start: { icon: 'cafe-outline', tone: 'warning' },
  break_end: { icon: 'play-outline', tone: 'success' },
  out: { icon: 'stop', tone: 'primary' },
};

export const STATE_TONES: Record<ClockState, StatusTone> = {
  off: 'neutral',
  on_shift: 'success',
  on_break: 'warning',
};
