import { useNavigation } from 'expo-router';

import { navigateBack } from './AppBar';

/**
 * Returns a function that closes the screen of a deleted record, if it is still focused. A live
 * event can remove the confirmation before a slow reply, which lets the user leave first.
 */
export function useNavigateBackIfFocused(): () => void {
  const navigation = useNavigation();
  return function navigateBackIfFocused() {
    if (navigation.isFocused()) navigateBack();
  };
}
