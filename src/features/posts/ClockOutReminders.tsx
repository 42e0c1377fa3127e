import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { RunRow } from '@/features/checklists/RunRow';
import { useRuns } from '@/features/checklists/useRuns';
import { useActiveVenue } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

/** More rows would push the confirmation's buttons off a small screen. */
const MAX_ROW_COUNT = 2;

/** What a member leaves to the next shift: unfinished checklists and a handover note. */
export function ClockOutReminders() {
  const { t } = useTranslation('posts');
  const { member } = useActiveVenue();
  const { data: runs = [] } = useRuns(useVenueFormat().today);
  const unfinishedRuns = runs.filter(
    ({ completedAt, departmentId }) => !completedAt && member.departmentIds.includes(departmentId),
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
