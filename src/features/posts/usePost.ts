import { type InfiniteData, useQuery } from '@tanstack/react-query';

import type { ListPostsResponse, PostRead } from '@/api/generated';
import {
  getPostOptions,
  listFeaturedPostsQueryKey,
  listPostsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { listPageItems } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';

function findListedPost(postId: string): PostRead | undefined {
  const featuredPosts = queryClient.getQueryData<PostRead[]>(listFeaturedPostsQueryKey()) ?? [];
  const feedPosts = queryClient
    .getQueriesData<InfiniteData<ListPostsResponse>>({ queryKey: listPostsInfiniteQueryKey() })
    .flatMap(([, feed]) => (feed ? listPageItems(feed) : []));
  return [...featuredPosts, ...feedPosts].find(({ id }) => id === postId);
}

/** Starts from the copy in a cached list, so that a listed post opens offline, and refetches it. */
export function usePost(postId: string) {
  return useQuery({
    ...getPostOptions({ path: { post_id: postId } }),
    initialData: () => findListedPost(postId),
    initialDataUpdatedAt: 0,
  });
}
