import { type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme/tokens';

import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { SessionBarContext } from './screenContexts';
import { Scrim } from './Scrim';
import { SheetPanel } from './SheetPanel';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useUnsavedInput } from './unsavedInput';

interface BottomSheetProps {
  /** Defaults to true, for a sheet that is mounted only while open. */
  isVisible?: boolean;
  title: string;
  subtitle?: string;
  /** Asks before closing. */
  isDirty?: boolean;
  /** Blocks closing, which could not stop the request that is already sent. */
  isSaving?: boolean;
  /** The main action, kept in view while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
}

export function BottomSheet({
  isVisible = true,
  title,
  subtitle,
  isDirty = false,
  isSaving = false,
  footer,
  onClose,
  children,
}: PropsWithChildren<BottomSheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sessionBar = use(SessionBarContext);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (isSaving) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  function discardChanges() {
    setIsConfirmingDiscard(false);
    onClose();
  }

  useUnsavedInput(isVisible && isDirty, discardChanges);

  if (!isVisible) return null;

  const header = (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      <IconButton
        icon="close"
        label={t('actions.close')}
        isDisabled={isSaving}
        onPress={requestClose}
      />
    </View>
  );

  return (
    <ModalLayer label={title} onRequestClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View className="flex-1 items-center" style={{ paddingTop: insets.top }}>
          <Scrim onPress={requestClose} />
          {sessionBar}
          <View pointerEvents="none" className="shrink-0 grow" style={{ height: GUTTER }} />
          <SheetPanel header={header} onDragDown={requestClose}>
            <SheetScrollView>{children}</SheetScrollView>
            {footer ? (
              <View className="gap-2 border-t border-border px-4 py-3">{footer}</View>
            ) : null}
          </SheetPanel>
        </View>
      </KeyboardAvoidingView>
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </ModalLayer>
  );
}
