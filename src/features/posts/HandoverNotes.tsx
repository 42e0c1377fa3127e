import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PostRead } from '@/api/generated';
import {
  listHandoverNotesOptions,
  markPostReadMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { PhotoThumbnail } from '@/features/photos/PhotoThumbnail';

import { PostByline } from './PostByline';
import { getPostTitle } from './postKinds';

function HandoverNoteCard({ post }: { post: PostRead }) {
  const { t } = useTranslation('posts');
  const markRead = useApiMutation({ ...markPostReadMutation(), topics: ['posts'] });
  const title = getPostTitle(post);
  return (
    <Card tone="primary">
      <Text role="heading" variant="overline" color="primary">
        {title}
      </Text>
      <PostByline post={post} />
      <Text>{post.body}</Text>
      {post.photoId && <PhotoThumbnail photoId={post.photoId} label={title} size={88} />}
      <Button
        variant="soft"
        icon="checkmark"
        label={t('handoverNotes.acknowledge')}
        isLoading={markRead.isPending}
        onPress={() => markRead.mutate({ path: { post_id: post.id } })}
      />
    </Card>
  );
}

/** The unread notes that earlier shifts left for the member's departments, if there are any. */
export function HandoverNotes() {
  const { data: notes = [] } = useQuery(listHandoverNotesOptions());
  return notes.map((post) => <HandoverNoteCard key={post.id} post={post} />);
}
