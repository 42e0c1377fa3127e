import { useTranslation } from 'react-i18next';

import type { TimesheetFlag } from '@/api/generated';
import { Badge } from '@/components/Badge';
import type { StatusTone } from '@/theme/tones';

const FLAG_TONES: Record<TimesheetFlag, StatusTone> = {
  missing_clock_out: 'danger',
  pending_request: 'warning',
  on_shift: 'success',
  rate_missing: 'warning',
  unscheduled: 'neutral',
  edited: 'neutral',
  synced_late: 'neutral',
};

export function FlagBadge({ flag }: { flag: TimesheetFlag }) {
  const { t } = useTranslation('timesheets');
  return <Badge label={t(`flags.${flag}`)} tone={FLAG_TONES[flag]} />;
}
