import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { OpenSession } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';

import { OnShiftRow } from './OnShiftRow';

const LEADING_ROW_COUNT = 6;

export function OnShiftSection({ sessions }: { sessions: OpenSession[] }) {
  const { t } = useTranslation('dashboard');
  const seeAll = {
    label: t('seeAll', { count: sessions.length }),
    onPress: () => router.navigate('/on-shift'),
  };

  return (
    <>
      <SectionHeader
        title={t('onShift.title')}
        action={sessions.length > LEADING_ROW_COUNT ? seeAll : undefined}
      />
      <RowGroup>
        {sessions.slice(0, LEADING_ROW_COUNT).map((session) => (
          <OnShiftRow key={session.id} session={session} />
        ))}
        {sessions.length === 0 && (
          <ListRow
            icon="people-outline"
            iconTone="neutral"
            title={t('onShift.emptyTitle')}
            subtitle={t('onShift.emptyMessage')}
          />
        )}
      </RowGroup>
    </>
  );
}
