import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import { hideToast, type ToastMessage, useToastStore } from './toast';
import { useToastAnchorStore } from './ToastAnchor';
import { ToastCard } from './ToastCard';

/** The distance from the top inset in a modal, and on a screen without a ToastAnchor. */
const DEFAULT_OFFSET = 76;
const ANCHOR_GAP = 8;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/** The ids of the mounted hosts, topmost last. */
const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

function registerHost(hostId: string, isInModal: boolean): () => void {
  useHostStore.setState(({ hostIds }) => ({
    hostIds: isInModal ? [...hostIds, hostId] : [hostId, ...hostIds],
  }));
  return () => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    if (useHostStore.getState().hostIds.length === 0) hideToast();
  };
}

function ActiveToast({ toast, isInModal }: { toast: ToastMessage; isInModal: boolean }) {
  const insets = useSafeAreaInsets();
  const { anchor } = useToastAnchorStore();
  const marginTop = anchor && !isInModal ? anchor.height + ANCHOR_GAP : insets.top + DEFAULT_OFFSET;

  useEffect(() => {
    const isBrief = toast.kind !== 'error' && !toast.onUndo;
    Toast.show({
      type: 'card',
      visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
      onHide: hideToast,
    });
    AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  // `topOffset` is read once, when the toast is shown. The margin follows a change of screen.
  const renderCard = () => (
    <View pointerEvents="box-none" style={{ marginTop }}>
      <ToastCard {...toast} />
    </View>
  );

  return <Toast type="card" config={{ card: renderCard }} topOffset={0} swipeable={false} />;
}

/** A modal covers the app's root, so each has a host, and the topmost one draws the toast. */
export function ToastHost({ isInModal = false }: { isInModal?: boolean }) {
  const hostId = useId();
  const isTopmost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
  const { toast } = useToastStore();
  useEffect(() => registerHost(hostId, isInModal), [hostId, isInModal]);
  if (!isTopmost || !toast) return null;
  return <ActiveToast toast={toast} isInModal={isInModal} />;
}
