import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/api/useApiMutation';
import { useIsOnline } from '@/api/useIsOnline';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { ScreenBannerContext } from '@/components/screenContexts';
import { Text } from '@/components/Text';
import { useUnsyncedEntries } from '@/offline/useUnsyncedEntries';
import { useWriteQueue } from '@/offline/useWriteQueue';

import { QueueEntryRow } from './QueueEntryRow';
import { SyncBanner } from './SyncBanner';

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const queue = useWriteQueue();
  const isOnline = useIsOnline();
  const { pendingEntries, refusedEntries } = useUnsyncedEntries();
  const [dismissedId, setDismissedId] = useState<string | null>(null);
  const flushMutation = useApiMutation({ mutationFn: () => queue.flush() });
  const hasPendingEntries = pendingEntries.length > 0;

  function confirmDismissal() {
    void queue.deleteEntries(({ id }) => id === dismissedId);
    setDismissedId(null);
  }

  const syncButton = (
    <Button
      label={t('syncNow')}
      icon="sync"
      isDisabled={!isOnline}
      isLoading={flushMutation.isPending}
      onPress={() => flushMutation.mutate()}
    />
  );

  return (
    <ScreenBannerContext value={<SyncBanner hasLink={false} />}>
      <Screen title={t('title')} isScrollable={false} footer={hasPendingEntries && syncButton}>
        <CardList
          sections={[
            { title: t('refusedSection'), items: refusedEntries },
            { title: t('pendingSection'), items: pendingEntries },
          ]}
          getKey={({ id }) => id}
          renderItem={(entry) => (
            <QueueEntryRow entry={entry} onDismiss={() => setDismissedId(entry.id)} />
          )}
          header={
            refusedEntries.length > 0 && (
              <Banner isInline tone="primary" message={t('refusedHint')} />
            )
          }
          footer={hasPendingEntries && <Text variant="caption">{t('pendingHint')}</Text>}
          empty={
            <EmptyView
              icon="cloud-done-outline"
              tone="success"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          }
        />
        <ConfirmDialog
          isVisible={dismissedId !== null}
          title={t('dismissTitle')}
          message={t('dismissMessage')}
          confirmLabel={t('dismissConfirm')}
          cancelLabel={t('dismissCancel')}
          isDestructive
          onConfirm={confirmDismissal}
          onCancel={() => setDismissedId(null)}
        />
      </Screen>
    </ScreenBannerContext>
  );
}
