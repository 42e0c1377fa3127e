import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShiftRead, Updates } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { PostRow } from '@/features/posts/PostRow';
import { openShiftDetail } from '@/features/roster/openShiftDetail';
import { useVenueFormat } from '@/store/useVenueFormat';

const LEADING_ROW_COUNT = 3;

interface UpdateSectionProps<Item> {
  title: string;
  items: Item[];
  /** The screen that lists every item. */
  path: string;
  renderItem: (item: Item) => ReactNode;
}

function UpdateSection<Item>({ title, items, path, renderItem }: UpdateSectionProps<Item>) {
  const { t } = useTranslation('dashboard');
  if (items.length === 0) return null;

  const seeAll = {
    label: t('seeAll', { count: items.length }),
    onPress: () => router.navigate(path),
  };
  return (
    <>
      <SectionHeader title={title} action={items.length > LEADING_ROW_COUNT ? seeAll : undefined} />
      <RowGroup>{items.slice(0, LEADING_ROW_COUNT).map(renderItem)}</RowGroup>
    </>
  );
}

function OpenShiftRow({ shift }: { shift: ShiftRead }) {
  const { formatDay, formatTimeRange } = useVenueFormat();

  return (
    <ListRow
      icon="hand-right-outline"
      title={`${formatDay(shift.date)}, ${formatTimeRange(shift.start, shift.end)}`}
      subtitle={shift.roleLabel}
      onPress={() => openShiftDetail(shift.id)}
    />
  );
}

export function UpdateSections({ updates }: { updates: Updates }) {
  const { t } = useTranslation('dashboard');

  return (
    <>
      <UpdateSection
        title={t('updates.posts')}
        items={updates.unreadPosts}
        path="/noticeboard"
        renderItem={(post) => <PostRow key={post.id} post={post} />}
      />
      <UpdateSection
        title={t('updates.sops')}
        items={updates.unreadSops}
        path="/sops"
        renderItem={({ id, title, version }) => (
          <ListRow
            key={id}
            icon="book-outline"
            title={title}
            subtitle={version === 1 ? t('updates.newSop') : t('updates.changedSop', { version })}
            onPress={() => router.navigate(`/sops/${id}`)}
          />
        )}
      />
      <UpdateSection
        title={t('updates.openShifts')}
        items={updates.openShifts}
        path="/roster?view=mine"
        renderItem={(shift) => <OpenShiftRow key={shift.id} shift={shift} />}
      />
    </>
  );
}
