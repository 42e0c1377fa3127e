import type { NotificationKind } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { StatusTone } from '@/theme/tones';

export const KIND_APPEARANCES: Record<NotificationKind, { icon: IconName; tone: StatusTone }> = {
  roster_change: { icon: 'calendar-outline', tone: 'primary' },
  shift_reminder: { icon: 'time-outline', tone: 'primary' },
  shift_cover: { icon: 'swap-horizontal-outline', tone: 'primary' },
  request: { icon: 'file-tray-outline', tone: 'primary' },
  checklist_overdue: { icon: 'alarm-outline', tone: 'danger' },
  reading_out_of_range: { icon: 'thermometer-outline', tone: 'danger' },
  low_stock: { icon: 'cube-outline', tone: 'warning' },
  sop_update: { icon: 'book-outline', tone: 'primary' },
  post: { icon: 'megaphone-outline', tone: 'warning' },
  fault: { icon: 'construct-outline', tone: 'danger' },
};

/** The kinds that only managers receive. */
export const MANAGER_KINDS: NotificationKind[] = ['reading_out_of_range', 'low_stock'];
