import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostKind, PostRead } from '@/api/generated';
import {
  listFeaturedPostsOptions,
  listPostsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, listPageItems } from '@/api/pagination';
import { invalidateTopics } from '@/api/topics';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { EmptyView } from '@/components/EmptyView';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

import { isOpenFault, KIND_APPEARANCES, POST_KINDS } from './postKinds';
import { PostRow } from './PostRow';

export function NoticeboardScreen() {
  const { t } = useTranslation('posts');
  const [kind, setKind] = useState<PostKind>();
  const featuredQuery = useQuery(listFeaturedPostsOptions());
  const feedQuery = useInfiniteQuery({
    ...listPostsInfiniteOptions({ query: { kind } }),
    ...CURSOR_PAGINATION,
    select: listPageItems,
  });

  function buildSections(feedPosts: PostRead[]) {
    // The featured list also holds posts that are older than the loaded pages.
    const posts = new Map(
      [...(featuredQuery.data ?? []), ...feedPosts].map((post) => [post.id, post]),
    );
    const matches = [...posts.values()].filter((post) => !kind || post.kind === kind);
    return [
      { title: t('sections.pinned'), items: matches.filter((post) => post.isPinned) },
      { title: t('sections.openFaults'), items: matches.filter(isOpenFault) },
      {
        title: t('sections.latest'),
        items: feedPosts.filter((post) => !post.isPinned && !isOpenFault(post)),
      },
    ];
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      accessory={
        <ChipRow>
          {[undefined, ...POST_KINDS].map((option) => (
            <Chip
              key={option ?? 'all'}
              label={t(`filters.${option ?? 'all'}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipRow>
      }
      footer={
        <Button
          icon="add"
          label={t('newPost')}
          onPress={() =>
            router.navigate({ pathname: '/noticeboard/new', params: kind && { kind } })
          }
        />
      }
    >
      <QueryView query={feedQuery}>
        {(feedPosts) => (
          <CardList
            key={kind}
            sections={buildSections(feedPosts)}
            getKey={({ id }) => id}
            renderItem={(post) => <PostRow post={post} />}
            onRefresh={() => invalidateTopics(['posts'])}
            pagedQuery={feedQuery}
            header={
              feedQuery.hasNextPage &&
              featuredQuery.isLoadingError && (
                <LoadFailureBanner query={featuredQuery} message={t('featuredNotLoaded')} />
              )
            }
            empty={
              <EmptyView
                icon={KIND_APPEARANCES[kind ?? 'announcement'].icon}
                title={t(`empty.${kind ?? 'all'}.title`)}
                message={t(`empty.${kind ?? 'all'}.message`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
