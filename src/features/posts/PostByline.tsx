import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PostRead } from '@/api/generated';
import { Text } from '@/components/Text';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { useVenueFormat } from '@/store/useVenueFormat';

export function PostByline({ post, badge }: { post: PostRead; badge?: ReactNode }) {
  const { formatDateTime } = useVenueFormat();
  return (
    <View className="flex-row items-center gap-3">
      <MemberAvatar memberId={post.authorId} name={post.authorName} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {post.authorName}
        </Text>
        <Text variant="caption">{formatDateTime(post.createdAt)}</Text>
      </View>
      {badge}
    </View>
  );
}
