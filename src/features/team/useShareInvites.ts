import { useTranslation } from 'react-i18next';

import type { InviteRead } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { useDeviceServices } from '@/device/useDeviceServices';
import { formatPlainDate } from '@/lib/dateFormat';
import { useActiveVenue } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

/** Returns a function that opens the share sheet with invites that were created together. */
export function useShareInvites(): (invites: InviteRead[]) => void {
  const { t } = useTranslation('team');
  const { files } = useDeviceServices();
  const { venue } = useActiveVenue();
  const { toLocalDate } = useVenueFormat();

  async function shareInvites(invites: InviteRead[]) {
    const [firstInvite] = invites;
    if (!firstInvite) return;
    await files.shareText(
      t('invite.message', {
        count: invites.length,
        venue: venue.name,
        codes: invites.map(({ code }) => code).join('\n'),
        date: formatPlainDate(toLocalDate(firstInvite.expiresAt), 'long'),
      }),
    );
  }

  return useApiMutation({ mutationFn: shareInvites }).mutate;
}
