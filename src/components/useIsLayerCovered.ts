import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useSystemSheetId } from '@/device/systemSheet';

/** True after the enclosing screen has lost the focus, as when a tapped push opens another. */
function useIsScreenBlurred(): boolean {
  const navigation = use(NavigationContext);
  const [isBlurred, setIsBlurred] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setIsBlurred(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsBlurred(false)), [navigation]);
  return isBlurred;
}

/** On iOS, react-native-screens raises an overlay above every view controller that is presented. */
function useIsUnderSystemSheet(): boolean {
  const sheetId = useSystemSheetId();
  const [initialSheetId] = useState(sheetId);
  return Platform.OS === 'ios' && sheetId !== null && sheetId !== initialSheetId;
}

/** True while something that opened after a ModalLayer needs to be in front of it. */
export function useIsLayerCovered(): boolean {
  const isScreenBlurred = useIsScreenBlurred();
  const isUnderSystemSheet = useIsUnderSystemSheet();
  return isScreenBlurred || isUnderSystemSheet;
}
