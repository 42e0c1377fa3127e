import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GUTTER } from '@/theme/tokens';

import { ScreenPaddingContext } from './screenContexts';
import { SectionHeader } from './SectionHeader';
import { ListSkeleton } from './Skeleton';
import { useRefreshState } from './useRefreshState';
import { VirtualList } from './VirtualList';

export interface CardListSection<Item> {
  title?: string;
  items: readonly Item[];
}

interface CardListProps<Item> {
  /** Each non-empty section is one card. */
  sections: readonly CardListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  sectionTitleVariant?: 'heading' | 'overline';
  header?: ReactNode;
  footer?: ReactNode;
  /** Drawn when no section has items. */
  empty?: ReactNode;
  onRefresh?: () => unknown;
  /** The infinite query behind `sections`. Its next page loads at the end of the list. */
  pagedQuery?: UseInfiniteQueryResult<unknown, unknown>;
}

type ListEntry<Item> =
  | { kind: 'title'; key: string; title: string }
  | { kind: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function flattenSections<Item>(
  sections: readonly CardListSection<Item>[],
  getKey: (item: Item) => string,
): ListEntry<Item>[] {
  return sections.flatMap(({ title, items }, sectionIndex): ListEntry<Item>[] => {
    const rows = items.map((item, index) => ({
      kind: 'row' as const,
      key: `${sectionIndex}:${getKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && rows.length > 0
      ? [{ kind: 'title', key: String(sectionIndex), title }, ...rows]
      : rows;
  });
}

/** A virtualised list of grouped rows, for a Screen with `isScrollable={false}`. */
export function CardList<Item>({
  sections,
  getKey,
  renderItem,
  sectionTitleVariant = 'overline',
  header,
  footer,
  empty,
  onRefresh,
  pagedQuery,
}: CardListProps<Item>) {
  const refreshState = useRefreshState(onRefresh);

  const footerContent = pagedQuery?.isFetchingNextPage ? <ListSkeleton rowCount={2} /> : footer;

  function loadNextPage() {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetching) void pagedQuery.fetchNextPage();
  }

  function renderEntry({ item: entry }: { item: ListEntry<Item> }) {
    if (entry.kind === 'title') {
      return (
        <View className="pb-2">
          <SectionHeader title={entry.title} variant={sectionTitleVariant} />
        </View>
      );
    }
    return (
      <View className={clsx(entry.isLast && 'pb-3')}>
        <View
          // The separator is a top border: a row of fractional height can overlap the one above.
          className={clsx(
            'overflow-hidden border-x border-t border-border bg-surface',
            entry.isFirst && 'rounded-t-card',
            entry.isLast && 'rounded-b-card border-b',
          )}
        >
          {renderItem(entry.item)}
        </View>
      </View>
    );
  }

  return (
    <VirtualList
      {...refreshState}
      data={flattenSections(sections, getKey)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={renderEntry}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footerContent ? <View className="gap-3">{footerContent}</View> : null}
      ListEmptyComponent={
        <View className="gap-3 pb-3">
          <ScreenPaddingContext value>{empty}</ScreenPaddingContext>
        </View>
      }
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: GUTTER }}
    />
  );
}
