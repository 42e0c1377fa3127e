import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { confirmDiscard } from '@/components/unsavedInput';
import { useUnsyncedEntries } from '@/offline/useUnsyncedEntries';

import { useSignOut } from './useSignOut';

export function SignOutButton() {
  const { t } = useTranslation('auth');
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  const unsyncedCount = useUnsyncedEntries().pendingEntries.length;

  async function openConfirmation() {
    if (await confirmDiscard()) setIsConfirming(true);
  }

  return (
    <>
      <Button
        label={t('signOut.action')}
        variant="secondary"
        icon="log-out-outline"
        onPress={openConfirmation}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={
          unsyncedCount > 0 ? t('signOut.unsynced', { count: unsyncedCount }) : t('signOut.message')
        }
        confirmLabel={t('signOut.action')}
        isDestructive={unsyncedCount > 0}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
