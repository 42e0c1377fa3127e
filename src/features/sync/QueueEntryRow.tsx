import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { QueueEntry } from '@/offline/queueEntry';
import { useVenueFormat } from '@/store/useVenueFormat';

interface QueueEntryRowProps {
  entry: QueueEntry;
  onDismiss: () => void;
}

export function QueueEntryRow({ entry, onDismiss }: QueueEntryRowProps) {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useVenueFormat();
  const { title, detail, body, refusalMessage } = entry;
  const isRefused = entry.status === 'refused';

  return (
    <ListRow
      title={title}
      subtitle={formatDateTime(body.deviceAt)}
      icon={isRefused ? 'alert-circle-outline' : 'cloud-upload-outline'}
      iconTone={isRefused ? 'danger' : 'warning'}
      actions={
        isRefused && <IconButton icon="close" label={t('dismiss', { title })} onPress={onDismiss} />
      }
    >
      {detail || isRefused ? (
        <View className="shrink gap-1">
          {isRefused && (
            <Text variant="captionStrong" color="danger">
              {refusalMessage}
            </Text>
          )}
          {detail ? (
            <Text
              selectable
              variant="caption"
              color="text"
              numberOfLines={isRefused ? undefined : 2}
            >
              {detail}
            </Text>
          ) : null}
        </View>
      ) : null}
    </ListRow>
  );
}
