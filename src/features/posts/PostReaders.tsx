import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listPostReadersOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Badge } from '@/components/Badge';
import { BottomSheet } from '@/components/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { useVenueFormat } from '@/store/useVenueFormat';

// A read publishes no live event, so this list is polled while it is on screen.
const POLL_INTERVAL_MS = 15_000;

export function PostReaders({ postId }: { postId: string }) {
  const { t } = useTranslation('posts');
  const { formatDateTime } = useVenueFormat();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: readers = [] } = useQuery({
    ...listPostReadersOptions({ path: { post_id: postId } }),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  if (readers.length === 0) return null;

  const readCount = readers.filter(({ readAt }) => readAt).length;
  const summary = t('readers.summary', { readCount, totalCount: readers.length });

  return (
    <>
      <RowGroup>
        <ListRow icon="eye-outline" title={summary} onPress={() => setIsSheetVisible(true)}>
          <View className="flex-1">
            <ProgressBar progress={readCount / readers.length} label={t('readers.title')} />
          </View>
        </ListRow>
      </RowGroup>
      {isSheetVisible && (
        <BottomSheet
          title={t('readers.title')}
          subtitle={summary}
          onClose={() => setIsSheetVisible(false)}
        >
          <RowGroup>
            {readers.map(({ memberId, displayName, readAt }) => (
              <ListRow
                key={memberId}
                leading={<MemberAvatar memberId={memberId} name={displayName} />}
                title={displayName}
                subtitle={readAt && formatDateTime(readAt)}
                trailing={
                  <Badge
                    tone={readAt ? 'success' : 'neutral'}
                    label={t(readAt ? 'readers.read' : 'readers.unread')}
                  />
                }
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
