import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { PendingSyncBadge } from '@/components/PendingSyncBadge';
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
  const time = formatDateTime(body.deviceAt);

  if (entry.status === 'pending') {
    return (
      <ListRow
        title={title}
        subtitle={[time, detail].filter(Boolean).join('\n')}
        icon="cloud-upload-outline"
        iconTone="warning"
      >
        <PendingSyncBadge />
      </ListRow>
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={time}
      icon="alert-circle-outline"
      iconTone="danger"
      actions={<IconButton icon="close" label={t('dismiss', { title })} onPress={onDismiss} />}
    >
      {detail ? (
        <Text selectable variant="caption" color="text" className="w-full">
          {detail}
        </Text>
      ) : null}
      <Text variant="captionStrong" color="danger" className="shrink">
        {refusalMessage}
      </Text>
    </ListRow>
  );
}
