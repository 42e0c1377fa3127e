import { useTranslation } from 'react-i18next';

import type { NotificationPreferenceRead } from '@/api/generated';
import { updateNotificationPreferenceMutation } from '@/api/generated/@tanstack/react-query.gen';
import { invalidateTopics } from '@/api/topics';
import { useApiMutation } from '@/api/useApiMutation';
import { SwitchRow } from '@/components/SwitchRow';

import { KIND_APPEARANCES } from './notificationKinds';

export function PreferenceRow({ kind, isPushEnabled }: NotificationPreferenceRead) {
  const { t } = useTranslation('notifications');
  const update = useApiMutation({
    ...updateNotificationPreferenceMutation(),
    // Awaiting the refetch keeps the mutation pending, so the switch never shows a stale value.
    onSuccess: () => invalidateTopics(['notifications']),
    onError: () => void invalidateTopics(['notifications']),
    scope: { id: `notification-preference-${kind}` },
  });

  return (
    <SwitchRow
      icon={KIND_APPEARANCES[kind].icon}
      title={t(`kinds.${kind}.title`)}
      subtitle={t(`kinds.${kind}.description`)}
      value={update.isPending ? update.variables.body.isPushEnabled : isPushEnabled}
      onChange={(value) => update.mutate({ path: { kind }, body: { isPushEnabled: value } })}
    />
  );
}
