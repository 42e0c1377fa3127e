import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';

import type { NewShift } from '../editing/shiftForm';
import { buildGridRows } from '../grid/gridRows';
import { WeekGrid } from '../grid/WeekGrid';
import { useRosterLookups } from '../useRosterLookups';
import type { RosterWeek } from '../useRosterWeek';
import { useShiftCover } from '../useShiftCover';

interface WeekViewProps {
  week: RosterWeek;
  departmentId: string | undefined;
  onAddShift: (newShift: NewShift) => void;
  onRefresh: () => unknown;
}

export function WeekView({ week, departmentId, ...gridProps }: WeekViewProps) {
  const { t } = useTranslation('roster');
  const isManager = useHasRole('manager');
  const isEditor = useRosterLookups().editableDepartments.length > 0;
  const { timezone } = useActiveVenue().venue;
  const coverEntries = useShiftCover();
  const rows = buildGridRows(
    { ...week, coverEntries, timezone },
    { departmentId, includesUnscheduledMembers: isEditor },
  );

  if (rows.length > 0)
    return <WeekGrid key={departmentId} week={week} rows={rows} {...gridProps} />;
  return (
    <View className="p-4">
      {isManager && !isEditor ? (
        <EmptyView
          icon="business-outline"
          title={t('empty.noDepartmentsTitle')}
          message={t('empty.noDepartmentsMessage')}
          action={{
            label: t('empty.addDepartments'),
            onPress: () => router.navigate('/departments'),
          }}
        />
      ) : (
        <EmptyView
          icon="calendar-outline"
          title={t('empty.weekTitle')}
          message={t(isManager ? 'empty.noMembersMessage' : 'empty.staffMessage')}
        />
      )}
    </View>
  );
}
