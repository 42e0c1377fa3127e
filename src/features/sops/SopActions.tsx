import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SopRead } from '@/api/generated';
import { setSopArchivedMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { showSuccessToast } from '@/components/toast';
import { useHasRole } from '@/store/activeVenue';

import { storeSop } from './sopQueries';

/** The reader's AppBar actions. */
export function SopActions({ sop }: { sop: SopRead }) {
  const { t } = useTranslation(['sops', 'common']);
  const isManager = useHasRole('manager');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const archiveMutation = useApiMutation({
    ...setSopArchivedMutation(),
    topics: ['sops'],
    onSuccess(savedSop) {
      storeSop(savedSop);
      if (savedSop.archived)
        showSuccessToast(t('reader.archivedToast'), { onUndo: () => setArchived(false) });
      else showSuccessToast(t('reader.restoredToast'));
    },
  });

  function setArchived(archived: boolean) {
    archiveMutation.mutate({ path: { sop_id: sop.id }, body: { archived } });
  }

  const historyAction: SheetAction = {
    label: t('versions.title'),
    icon: 'time-outline',
    onPress: () => router.navigate(`/sops/${sop.id}/versions`),
  };
  if (sop.version < sop.currentVersion) return null;
  if (!isManager) return sop.version > 1 && <IconButton {...historyAction} />;

  const actions: SheetAction[] = [
    {
      label: t('readers.title'),
      icon: 'people-outline',
      onPress: () => router.navigate(`/sops/${sop.id}/readers`),
    },
    historyAction,
    sop.archived
      ? {
          label: t('reader.restore'),
          icon: 'arrow-undo-outline',
          onPress: () => setArchived(false),
        }
      : {
          label: t('reader.archive'),
          description: t('reader.archiveHint'),
          icon: 'archive-outline',
          isDestructive: true,
          onPress: () => setArchived(true),
        },
  ];

  return (
    <>
      {!sop.archived && (
        <IconButton
          icon="create-outline"
          label={t('reader.edit')}
          onPress={() => router.navigate(`/sops/${sop.id}/edit`)}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={sop.title}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
