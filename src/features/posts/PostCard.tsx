import { useTranslation } from 'react-i18next';

import type { PostRead } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { PhotoThumbnail } from '@/features/photos/PhotoThumbnail';

import { FaultStatus } from './FaultStatus';
import { PostByline } from './PostByline';
import { getPostTitle, isOpenFault } from './postKinds';

function PostStateBadge({ post }: { post: PostRead }) {
  const { t } = useTranslation('posts');
  if (post.isPinned) return <Badge tone="warning" icon="pushpin" label={t('badges.pinned')} />;
  if (isOpenFault(post)) return <Badge tone="danger" label={t('badges.open')} />;
  return null;
}

export function PostCard({ post }: { post: PostRead }) {
  return (
    <Card>
      <PostByline post={post} badge={<PostStateBadge post={post} />} />
      {post.title ? (
        <Text role="heading" variant="title">
          {post.title}
        </Text>
      ) : null}
      {post.body ? <Text selectable>{post.body}</Text> : null}
      {post.photoId && (
        <PhotoThumbnail photoId={post.photoId} label={getPostTitle(post)} size="wide" />
      )}
      {post.kind === 'fault' && <FaultStatus post={post} />}
    </Card>
  );
}
