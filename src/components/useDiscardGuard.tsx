import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { navigateBack } from './AppBar';
import { DiscardDialog } from './DiscardDialog';
import { confirmDiscard, useUnsavedInput } from './unsavedInput';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before the screen is left while `isDirty`. Render `discardDialog`, and call `leaveScreen`
 * after a save. With `onStepBack`, every back button and gesture calls it instead of leaving.
 */
export function useDiscardGuard(isDirty: boolean, onStepBack?: () => void) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const isDiscardConfirmed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // Set by a save that ends while another screen covers this one.
  const [deferredNavigate, setDeferredNavigate] = useState<(() => void) | null>(null);

  function performAction(action: NavigationAction) {
    if (onStepBack && BACK_ACTION_TYPES.includes(action.type)) onStepBack();
    else navigation.dispatch(action);
  }

  usePreventRemove(isDirty || onStepBack !== undefined, async ({ data }) => {
    if (isLeaveAllowed.current || isDiscardConfirmed.current) navigation.dispatch(data.action);
    else if (!isDirty) performAction(data.action);
    else if (navigation.isFocused()) setBlockedAction(data.action);
    // `discardDialog` is hidden while this screen is covered.
    else if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useUnsavedInput(isDirty && !deferredNavigate, () => {
    setBlockedAction(null);
    isDiscardConfirmed.current = true;
  });

  // A link can open above this screen instead of removing it, so returning restores the guard.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        isDiscardConfirmed.current = false;
        deferredNavigate?.();
      }),
    [navigation, deferredNavigate],
  );

  /** A slow save can end after the user has left, and must not close the screen that they are on. */
  function leaveScreen(navigate: () => void = navigateBack) {
    isLeaveAllowed.current = true;
    if (navigation.isFocused()) navigate();
    else setDeferredNavigate(() => navigate);
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) performAction(blockedAction);
  }

  const discardDialog = (
    <DiscardDialog
      isVisible={blockedAction !== null}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, leaveScreen };
}
