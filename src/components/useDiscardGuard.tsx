import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { navigateBack } from './AppBar';
import { DiscardDialog } from './DiscardDialog';

/**
 * Asks before the screen is left while `isDirty`. Render `discardDialog`, and call `leaveScreen`
 * after a save.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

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
