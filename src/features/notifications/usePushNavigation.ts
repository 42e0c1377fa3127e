import { useEffect, useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import type { MembershipRead } from '@/api/generated';
import { showErrorToast } from '@/components/toast';
import { confirmDiscard } from '@/components/unsavedInput';
import { useDeviceServices } from '@/device/useDeviceServices';
import { i18n } from '@/i18n';
import { useActiveVenue } from '@/store/activeVenue';
import { selectVenue, useSessionStore } from '@/store/session';

import { isTabPath, openNotification, openTab } from './openNotification';

const pushDataSchema = z.object({
  notificationId: z.string(),
  venueId: z.string(),
  // A route of this app, never an address outside it.
  path: z.string().regex(/^\/(?!\/)/),
});

type OpenedPush = z.infer<typeof pushDataSchema> & { membership: MembershipRead };

// Outside React state, because a change of venue remounts the screens and this hook with them.
const useOpenedPush = create<OpenedPush | null>(() => null);

function findMembership(venueId: string): MembershipRead | undefined {
  return useSessionStore.getState().memberships.find(({ venue }) => venue.id === venueId);
}

async function handlePush(data: Record<string, unknown>): Promise<void> {
  const push = pushDataSchema.safeParse(data).data;
  const { activeVenueId, kiosk } = useSessionStore.getState();
  if (!push || kiosk) return;

  if (!findMembership(push.venueId))
    return showErrorToast(i18n.t('notifications:venueUnavailable'));

  // Any other screen opens above the current one, which keeps its input.
  const isClosingScreens = push.venueId !== activeVenueId || isTabPath(push.path);
  if (isClosingScreens && !(await confirmDiscard())) return;

  // The session or the membership can end while `confirmDiscard` is pending.
  const membership = findMembership(push.venueId);
  if (membership) useOpenedPush.setState({ ...push, membership }, true);
}

/** Opens the screen of a tapped push, after switching to its venue. A kiosk ignores pushes. */
export function usePushNavigation(): void {
  const { notifications } = useDeviceServices();
  const { venue } = useActiveVenue();
  const [mountedVenueId] = useState(venue.id);
  const openedPush = useOpenedPush();

  useEffect(() => notifications.subscribeToOpen((data) => void handlePush(data)), [notifications]);

  useEffect(() => {
    // A screen opened above the venue picker mounts a second instance, which may have consumed it.
    if (!openedPush || useOpenedPush.getState() !== openedPush) return;
    const { notificationId, venueId, path, membership } = openedPush;

    if (venueId !== mountedVenueId) {
      // The open screens show the previous venue's records.
      openTab('/');
      selectVenue(membership);
      return;
    }
    useOpenedPush.setState(null, true);
    // `navigate` would reuse an open screen with the same path, and change the parameters of its form.
    openNotification(notificationId, path, 'push');
  }, [openedPush, mountedVenueId]);
}
