import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { KioskMember } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { NoMatchesView } from '@/components/NoMatchesView';
import { MIN_SEARCHABLE_COUNT, SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { STATE_TONES } from '@/features/time_clock/punchStyles';
import { splitIntoRows } from '@/lib/collections';
import { matchesSearch } from '@/lib/search';
import { useUnsyncedEntries } from '@/offline/useUnsyncedEntries';

import { setKioskStep } from './kioskStep';

const MIN_COLUMN_WIDTH = 340;

/** Returns rows of `columnCount` cells; the last row is padded with undefined. */
function buildPaddedRows(members: KioskMember[], columnCount: number) {
  return splitIntoRows(members, columnCount).map((row) =>
    Array.from({ length: columnCount }, (_cell, index) => row[index]),
  );
}

function MemberRow({ member }: { member: KioskMember }) {
  const { t } = useTranslation(['kiosk', 'time_clock']);
  const { id, displayName, state } = member;
  const hasRefusal = useUnsyncedEntries().refusedEntries.some(
    ({ author }) => author.memberId === id,
  );
  const stateBadge = state !== 'off' && (
    <Badge label={t(`time_clock:states.${state}`)} tone={STATE_TONES[state]} />
  );
  return (
    <ListRow
      title={displayName}
      leading={<Avatar name={displayName} color={member.departmentColor} />}
      trailing={stateBadge}
      hasChevron={false}
      accessibilityLabel={`${displayName}, ${t(`time_clock:states.${state}`)}`}
      onPress={() => setKioskStep({ name: 'pinEntry', memberId: id })}
    >
      {hasRefusal && <Badge label={t('list.notSaved')} tone="danger" icon="alert-circle" />}
    </ListRow>
  );
}

interface MemberListProps {
  members: KioskMember[];
  onRefresh: () => unknown;
}

export function MemberList({ members, onRefresh }: MemberListProps) {
  const { t } = useTranslation('kiosk');
  const [searchText, setSearchText] = useState('');
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH));
  const matches = members.filter(({ displayName }) => matchesSearch(searchText, displayName));

  return (
    <CardList
      sections={[{ items: buildPaddedRows(matches, columnCount) }]}
      getKey={(row) => row.map((member) => member?.id).join()}
      renderItem={(row) => (
        <View className="flex-row">
          {row.map((member, index) => (
            <View
              key={index}
              className={clsx('flex-1 justify-center border-border', index > 0 && 'border-l')}
            >
              {member && <MemberRow member={member} />}
            </View>
          ))}
        </View>
      )}
      onRefresh={onRefresh}
      header={
        <>
          <Text role="heading" variant="title" className="pt-1 text-center">
            {t('list.title')}
          </Text>
          {members.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
          )}
        </>
      }
      empty={<NoMatchesView />}
    />
  );
}
