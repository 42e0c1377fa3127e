import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { cancelShiftMutation } from '@/api/generated/@tanstack/react-query.gen';
import { invalidateTopics } from '@/api/topics';
import { useApiMutation } from '@/api/useApiMutation';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useNavigateBackIfFocused } from '@/components/useNavigateBackIfFocused';

export function CancelShiftDialog({ shift, onClose }: { shift: ShiftRead; onClose: () => void }) {
  const { t } = useTranslation('roster');
  const kind = shift.status === 'draft' ? 'draft' : 'published';
  const navigateBackIfFocused = useNavigateBackIfFocused();
  const cancelShift = useApiMutation({
    ...cancelShiftMutation(),
    topics: ['roster', 'approvals'],
    successMessage: t(`cancel.${kind}.done`),
    onSuccess: navigateBackIfFocused,
    // The server may have saved a cancellation whose reply was lost.
    onError: () => void invalidateTopics(['roster', 'approvals']),
    onSettled: onClose,
  });
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t(`cancel.${kind}.title`)}
      message={t(`cancel.${kind}.message`)}
      confirmLabel={t(`cancel.${kind}.action`)}
      cancelLabel={t('cancel.keep')}
      isLoading={cancelShift.isPending}
      onConfirm={() => cancelShift.mutate({ path: { shift_id: shift.id } })}
      onCancel={onClose}
    />
  );
}
