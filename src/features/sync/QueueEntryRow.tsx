import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { toLocalDate } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { useNow } from '@/lib/useNow';
import { createVenueFormat } from '@/lib/venueFormat';
import type { QueueEntry } from '@/offline/queueEntry';
import { useActiveVenue } from '@/store/activeVenue';
import { useSessionStore } from '@/store/session';

interface QueueEntryRowProps {
  entry: QueueEntry;
  onDismiss: () => void;
}

/** Returns the entry's time in its own venue, after that venue's name unless it is the active one. */
function useEntrySubtitle({ author, body }: QueueEntry): string {
  const activeVenue = useActiveVenue().venue;
  const memberships = useSessionStore((state) => state.memberships);
  const venue = memberships.find(({ venue }) => venue.id === author.venueId)?.venue ?? activeVenue;
  const { formatDateTime } = createVenueFormat(venue, toLocalDate(useNow(), venue.timezone));
  return joinDetails(venue.id !== activeVenue.id && venue.name, formatDateTime(body.deviceAt));
}

export function QueueEntryRow({ entry, onDismiss }: QueueEntryRowProps) {
  const { t } = useTranslation('sync');
  const subtitle = useEntrySubtitle(entry);
  const { title, detail, refusalMessage } = entry;
  const isRefused = entry.status === 'refused';

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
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
