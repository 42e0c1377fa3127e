import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { RunRow } from '@/features/checklists/RunRow';
import { useRuns } from '@/features/checklists/useRuns';
import { useClock } from '@/features/time_clock/useClock';
import { getMinutesBetween } from '@/lib/dates';
import { useActiveVenue } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

/** More rows would push the confirmation's buttons off a small screen. */
const MAX_ROW_COUNT = 2;
/** A closing checklist can be due shortly after the last shift ends. */
const DUE_MARGIN_MINUTES = 60;

/** Lists the unfinished runs that are started or due in this shift, and offers a handover note. */
export function ClockOutReminders() {
  const { t } = useTranslation('posts');
  const { member } = useActiveVenue();
  const { data: runs = [] } = useRuns(useVenueFormat().today);
  const { shift, nowMs } = useClock();
  const shiftEndMs = shift ? Math.max(nowMs, Date.parse(shift.end)) : nowMs;
  const unfinishedRuns = runs
    .filter((run) => !run.completedAt && member.departmentIds.includes(run.departmentId))
    .filter(
      ({ dueAt, completedItemCount }) =>
        completedItemCount > 0 || getMinutesBetween(shiftEndMs, dueAt) <= DUE_MARGIN_MINUTES,
    );

  return (
    <View className="gap-2">
      {unfinishedRuns.length > 0 && (
        <Text variant="overline">
          {t('handoverNotes.unfinishedChecklists', { count: unfinishedRuns.length })}
        </Text>
      )}
      <RowGroup>
        {unfinishedRuns.slice(0, MAX_ROW_COUNT).map((run) => (
          <RunRow key={run.id} run={run} />
        ))}
      </RowGroup>
      {unfinishedRuns.length > MAX_ROW_COUNT && (
        <Text variant="caption">
          {t('handoverNotes.moreChecklists', { count: unfinishedRuns.length - MAX_ROW_COUNT })}
        </Text>
      )}
      <Button
        label={t('handoverNotes.leaveNote')}
        variant="soft"
        size="small"
        icon="create-outline"
        onPress={() => router.navigate('/noticeboard/new?kind=handover')}
      />
    </View>
  );
}
