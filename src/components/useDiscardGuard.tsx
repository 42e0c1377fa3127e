import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { navigateBack } from './AppBar';
import { DiscardDialog } from './DiscardDialog';
import { useUnsavedInput } from './unsavedInput';

/**
 * Asks before the screen is left while `isDirty`. Render `discardDialog`, and call `leaveScreen`
 * after a save.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const isDiscardConfirmed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current || isDiscardConfirmed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  useUnsavedInput(isDirty, () => {
    setBlockedAction(null);
    isDiscardConfirmed.current = true;
  });

  // A link can open above this screen instead of removing it, so returning restores the guard.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        isDiscardConfirmed.current = false;
      }),
    [navigation],
  );

  /** A slow save can end after the user has left, and must not close the screen that they are on. */
  function leaveScreen(navigate: () => void = navigateBack) {
    isLeaveAllowed.current = true;
    if (navigation.isFocused()) navigate();
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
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
