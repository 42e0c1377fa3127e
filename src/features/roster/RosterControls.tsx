import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';

import { ROSTER_VIEWS, type RosterSelection } from './useRosterSelection';

interface RosterActionsProps {
  selection: RosterSelection;
  onOpenMenu: () => void;
}

export function RosterActions({ selection, onOpenMenu }: RosterActionsProps) {
  const { t } = useTranslation(['roster', 'common']);
  const unit = selection.view === 'day' ? 'day' : 'week';
  return (
    <>
      <IconButton
        icon="chevron-back"
        label={t(`navigation.previous.${unit}`)}
        onPress={() => selection.stepDate(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t(`navigation.next.${unit}`)}
        onPress={() => selection.stepDate(1)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={onOpenMenu}
      />
    </>
  );
}

export function RosterViewSwitch({ selection }: { selection: RosterSelection }) {
  const { t } = useTranslation(['roster', 'common']);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SegmentedControl
          options={ROSTER_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={selection.view}
          onChange={selection.selectView}
        />
      </View>
      {!selection.isTodayShown && (
        <Chip label={t('common:dates.today')} onPress={selection.selectToday} />
      )}
    </View>
  );
}
