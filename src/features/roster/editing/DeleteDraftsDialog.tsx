import { useTranslation } from 'react-i18next';

import type { RosterRange } from '@/api/generated';
import { deleteDraftShiftsMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { formatDateRange } from '@/lib/dateFormat';

interface DeleteDraftsDialogProps {
  scope: RosterRange;
  draftCount: number;
  onClose: () => void;
}

export function DeleteDraftsDialog({ scope, draftCount, onClose }: DeleteDraftsDialogProps) {
  const { t } = useTranslation('roster');
  const deleteDrafts = useApiMutation({
    ...deleteDraftShiftsMutation(),
    topics: ['roster'],
    successMessage: t('deleteDrafts.done'),
    onSettled: onClose,
  });
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('deleteDrafts.title', { count: draftCount })}
      message={t('deleteDrafts.message', { dates: formatDateRange(scope) })}
      confirmLabel={t('deleteDrafts.action')}
      isLoading={deleteDrafts.isPending}
      onConfirm={() => deleteDrafts.mutate({ query: scope })}
      onCancel={onClose}
    />
  );
}
