import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import { hideToast, type ToastMessage, useToastStore } from './toast';
import { ToastCard } from './ToastCard';

const APP_BAR_CLEARANCE = 76;
const SESSION_BAR_HEIGHT = 44;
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

function ActiveToast({ toast, marginTop }: { toast: ToastMessage; marginTop: number }) {
  const insets = useSafeAreaInsets();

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

  return (
    <Toast
      type="card"
      config={{ card: renderCard }}
      topOffset={insets.top + APP_BAR_CLEARANCE}
      swipeable={false}
    />
  );
}

interface ToastHostProps {
  isInModal?: boolean;
  /** True while a session bar pushes the app bar down. */
  hasSessionBar?: boolean;
}

/** A modal covers the app's root, so each has a host, and the topmost one draws the toast. */
export function ToastHost({ isInModal = false, hasSessionBar = false }: ToastHostProps) {
  const hostId = useId();
  const isTopmost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
  const { toast } = useToastStore();
  useEffect(() => registerHost(hostId, isInModal), [hostId, isInModal]);
  if (!isTopmost || !toast) return null;
  return <ActiveToast toast={toast} marginTop={hasSessionBar ? SESSION_BAR_HEIGHT : 0} />;
}
