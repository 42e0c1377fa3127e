import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostRead } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useVenueFormat } from '@/store/useVenueFormat';

import { getPostTitle, KIND_APPEARANCES } from './postKinds';

export function PostRow({ post }: { post: PostRead }) {
  const { t } = useTranslation('posts');
  const { today, formatDay, formatTime, toLocalDate } = useVenueFormat();
  const date = toLocalDate(post.createdAt);
  const timestamp = date === today ? formatTime(post.createdAt) : formatDay(date);
  const { icon, tone } = KIND_APPEARANCES[post.kind];

  return (
    <Touchable
      onPress={() => router.navigate(`/noticeboard/${post.id}`)}
      contentClassName="flex-row gap-3 px-3.5 py-3"
    >
      <IconTile icon={icon} tone={post.fixedAt ? 'neutral' : tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant="label" numberOfLines={2} className="flex-1">
            {getPostTitle(post)}
          </Text>
          {post.isUnread && <Badge tone="primary" label={t('badges.unread')} />}
          {post.fixedAt && <Badge tone="success" label={t('badges.fixed')} />}
        </View>
        {post.body ? (
          <Text variant="caption" color="text" numberOfLines={2}>
            {post.body.replace(/\s+/g, ' ')}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-2 pt-0.5">
          <View className="flex-1 flex-row">
            <Text variant="caption" numberOfLines={1} className="shrink">
              {post.authorName}
            </Text>
            <Text variant="caption" className="shrink-0">{`\u00a0· ${timestamp}`}</Text>
          </View>
          {post.photoId && <Icon name="image-outline" size={15} color="textMuted" />}
          {post.commentCount > 0 && (
            <View
              role="img"
              aria-label={t('comments.count', { count: post.commentCount })}
              className="flex-row items-center gap-1"
            >
              <Icon name="chatbubble-outline" size={14} color="textMuted" />
              <Text variant="caption">{post.commentCount}</Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}
