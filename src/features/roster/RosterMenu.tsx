import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';

interface RosterMenuProps {
  isEditor: boolean;
  hasDrafts: boolean;
  hasDragHint: boolean;
  onAddShift: () => void;
  onCopyWeek: () => void;
  onDeleteDrafts: () => void;
  onClose: () => void;
}

export function RosterMenu({
  isEditor,
  hasDrafts,
  hasDragHint,
  onClose,
  ...handlers
}: RosterMenuProps) {
  const { t } = useTranslation('roster');
  const editorActions: SheetAction[] = [
    { label: t('menu.addShift'), icon: 'add', onPress: handlers.onAddShift },
    {
      label: t('copy.action'),
      description: t('copy.description'),
      icon: 'copy-outline',
      onPress: handlers.onCopyWeek,
    },
  ];
  const timeOffAction: SheetAction = {
    label: t('menu.timeOff'),
    description: t('menu.timeOffDescription'),
    icon: 'sunny-outline',
    onPress: () => router.navigate('/time-off'),
  };
  const deleteAction: SheetAction = {
    label: t('deleteDrafts.action'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: handlers.onDeleteDrafts,
  };

  return (
    <ActionSheet
      isVisible
      title={t('menu.title')}
      subtitle={hasDragHint ? t('menu.dragHint') : undefined}
      actions={[
        ...(isEditor ? editorActions : []),
        timeOffAction,
        ...(hasDrafts ? [deleteAction] : []),
      ]}
      onClose={onClose}
    />
  );
}
