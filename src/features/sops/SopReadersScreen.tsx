import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { SopReaderRead } from '@/api/generated';
import { listSopReadersOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { useVenueFormat } from '@/store/useVenueFormat';

import { useSop } from './sopQueries';

function ReaderList({
  readers,
  version,
  onRefresh,
}: {
  readers: SopReaderRead[];
  version: number | undefined;
  onRefresh: () => unknown;
}) {
  const { t } = useTranslation('sops');
  const { formatDateTime } = useVenueFormat();
  const confirmedReaders = readers.filter(({ acknowledgedAt }) => acknowledgedAt);
  const progressText = t('readers.progress', {
    readCount: confirmedReaders.length,
    count: readers.length,
  });

  const summary = (
    <Card contentClassName="gap-2 p-4">
      {version !== undefined && <Text variant="overline">{t('version', { version })}</Text>}
      <Text variant="title">{progressText}</Text>
      <ProgressBar label={progressText} progress={confirmedReaders.length / readers.length} />
    </Card>
  );

  return (
    <CardList
      sections={[
        {
          title: t('readers.unread'),
          items: readers.filter(({ acknowledgedAt }) => !acknowledgedAt),
        },
        { title: t('readers.read'), items: confirmedReaders },
      ]}
      getKey={({ memberId }) => memberId}
      renderItem={({ memberId, displayName, acknowledgedAt }) => (
        <ListRow
          leading={<MemberAvatar memberId={memberId} name={displayName} />}
          title={displayName}
          subtitle={acknowledgedAt && formatDateTime(acknowledgedAt)}
          trailing={acknowledgedAt && <Icon name="checkmark-circle" size={22} color="success" />}
        />
      )}
      header={readers.length > 0 && summary}
      empty={
        <EmptyView
          icon="people-outline"
          title={t('readers.emptyTitle')}
          message={t('readers.emptyMessage')}
        />
      }
      onRefresh={onRefresh}
    />
  );
}

export function SopReadersScreen() {
  const { t } = useTranslation('sops');
  const { id } = useLocalSearchParams<{ id: string }>();
  const sop = useSop(id).data;
  const query = useQuery(listSopReadersOptions({ path: { sop_id: id } }));
  return (
    <Screen title={t('readers.title')} subtitle={sop?.title} isScrollable={false}>
      <QueryView query={query}>
        {(readers) => (
          <ReaderList readers={readers} version={sop?.version} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
