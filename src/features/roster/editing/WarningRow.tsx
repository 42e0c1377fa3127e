import { useTranslation } from 'react-i18next';

import type { RosterWarningKind } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { formatDate } from '@/lib/dateFormat';
import { formatPlannedHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { useRosterLookups } from '../useRosterLookups';
import type { WarningGroup } from './groupWarnings';

const ICONS: Record<RosterWarningKind, IconName> = {
  time_off: 'sunny-outline',
  time_off_requested: 'sunny-outline',
  unavailable: 'ban-outline',
  short_rest: 'moon-outline',
  overtime: 'hourglass-outline',
  unstaffed_checklist: 'checkbox-outline',
};

interface WarningRowProps extends WarningGroup {
  onOpenShift: (shiftId: string) => void;
}

export function WarningRow({ warning, laterCount, onOpenShift }: WarningRowProps) {
  const { t } = useTranslation('roster');
  const { formatTime, toLocalDate } = useVenueFormat();
  const { getMemberName, getDepartment } = useRosterLookups();
  const { kind, shiftId } = warning;
  return (
    <ListRow
      icon={ICONS[kind]}
      iconTone="warning"
      title={warning.checklistName ?? getMemberName(warning.memberId)}
      subtitle={t(`warnings.${kind}`, {
        count: laterCount,
        date: formatDate(toLocalDate(warning.at)),
        time: formatTime(warning.at),
        hours: formatPlannedHours(warning.hours ?? 0),
        department: getDepartment(warning.departmentId)?.name,
      })}
      onPress={shiftId ? () => onOpenShift(shiftId) : undefined}
    />
  );
}
