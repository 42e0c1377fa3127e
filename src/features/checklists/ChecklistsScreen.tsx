import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { AddSopButton, SopLibrary } from '@/features/sops/SopLibrary';
import { formatDate } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/joinDetails';
import { useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { RunHistory, TrendsButton } from './history/RunHistory';
import { TemplateList } from './templates/TemplateList';
import { TodayRuns } from './TodayRuns';
import { useRuns } from './useRuns';

function AddTemplateButton() {
  const { t } = useTranslation('checklists');
  return (
    <IconButton
      icon="add"
      label={t('templates.new')}
      onPress={() => router.navigate('/templates/new')}
    />
  );
}

const SEGMENT_COMPONENTS = {
  today: { Content: TodayRuns, ManagerAction: AddTemplateButton },
  procedures: { Content: SopLibrary, ManagerAction: AddSopButton },
  templates: { Content: TemplateList, ManagerAction: AddTemplateButton },
  history: { Content: RunHistory, ManagerAction: TrendsButton },
};
const STAFF_SEGMENTS = ['today', 'procedures'] as const;
const MANAGER_SEGMENTS = [...STAFF_SEGMENTS, 'templates', 'history'] as const;

/** `?segment=` selects the segment. */
export function ChecklistsScreen() {
  const { t } = useTranslation('checklists');
  const params = useLocalSearchParams<{ segment?: string }>();
  const { today } = useVenueFormat();
  const isManager = useHasRole('manager');
  const runs = useRuns(today).data?.filter(({ date }) => date === today) ?? [];
  const doneCount = runs.filter(({ completedAt }) => completedAt).length;

  const segments = isManager ? MANAGER_SEGMENTS : STAFF_SEGMENTS;
  const segment = segments.find((name) => name === params.segment) ?? 'today';
  const { Content, ManagerAction } = SEGMENT_COMPONENTS[segment];

  return (
    <Screen
      title={t('title')}
      subtitle={joinDetails(
        formatDate(today, 'long'),
        runs.length > 0 && t('progress', { done: doneCount, total: runs.length }),
      )}
      isScrollable={false}
      actions={isManager && <ManagerAction />}
      accessory={
        <SegmentedControl
          options={segments.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
        />
      }
    >
      <Content />
    </Screen>
  );
}
