import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { create } from 'zustand';

import { showErrorToast } from '@/components/toast';
import { useDeviceServices } from '@/device/useDeviceServices';
import { useActiveVenue } from '@/store/activeVenue';
import { selectVenue, useSessionStore } from '@/store/session';

import { openNotification, openTab } from './openNotification';

const pushDataSchema = z.object({
  notificationId: z.string(),
  venueId: z.string(),
  // A route of this app, never an address outside it.
  path: z.string().regex(/^\/(?!\/)/),
});

// Outside React state, because a change of venue remounts the screens and this hook with them.
const useOpenedPush = create<z.infer<typeof pushDataSchema> | null>(() => null);

/** Opens the screen of a tapped push, after switching to its venue. A kiosk ignores pushes. */
export function usePushNavigation(): void {
  const { t } = useTranslation('notifications');
  const { notifications } = useDeviceServices();
  const { venue, isKiosk } = useActiveVenue();
  const [mountedVenueId] = useState(venue.id);
  const openedPush = useOpenedPush();

  useEffect(
    () =>
      notifications.subscribeToOpen((data) => {
        const result = pushDataSchema.safeParse(data);
        if (result.success && !isKiosk) useOpenedPush.setState(result.data, true);
      }),
    [notifications, isKiosk],
  );

  useEffect(() => {
    if (!openedPush) return;
    const { notificationId, venueId, path } = openedPush;
    const { memberships } = useSessionStore.getState();
    const membership = memberships.find((candidate) => candidate.venue.id === venueId);

    if (membership && venueId !== mountedVenueId) {
      // The open screens show the previous venue's records.
      openTab('/');
      selectVenue(membership);
      return;
    }
    useOpenedPush.setState(null, true);
    if (membership) openNotification(notificationId, path);
    else showErrorToast(t('venueUnavailable'));
  }, [openedPush, mountedVenueId, t]);
}
