import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimesheetReopening } from '@/api/generated';
import { reopenTimesheetMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';

export function ReopenButton({ memberId, weekStart }: TimesheetReopening) {
  const { t } = useTranslation('timesheets');
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useApiMutation({
    ...reopenTimesheetMutation(),
    topics: ['timesheets'],
    successMessage: t('reopen.done'),
    onSettled: () => setIsConfirming(false),
  });
  return (
    <>
      <Button
        label={t('reopen.button')}
        variant="secondary"
        icon="lock-open-outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('reopen.title')}
        message={t('reopen.message')}
        confirmLabel={t('reopen.confirm')}
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate({ body: { memberId, weekStart } })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
