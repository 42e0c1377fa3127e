import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme/tokens';

import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Also blocks cancelling, which could not stop the request that is already sent. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: PropsWithChildren<ConfirmDialogProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { title, message, isLoading } = props;
  if (!props.isVisible) return null;

  function handleCancel() {
    if (!isLoading) props.onCancel();
  }

  return (
    <ModalLayer label={title} onRequestClose={handleCancel}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 items-center justify-center px-6"
          style={{ paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + GUTTER }}
        >
          <Scrim onPress={handleCancel} />
          <View className="max-h-full w-full max-w-[400px] rounded-sheet bg-surface">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-5">
              <View className="gap-1.5">
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {message ? <Text color="textMuted">{message}</Text> : null}
              </View>
              {props.children}
              <View className="gap-2">
                <Button
                  label={props.confirmLabel}
                  variant={props.isDestructive ? 'danger' : 'primary'}
                  isLoading={isLoading}
                  onPress={props.onConfirm}
                />
                <Button
                  label={props.cancelLabel ?? t('actions.cancel')}
                  variant="secondary"
                  isDisabled={isLoading}
                  onPress={handleCancel}
                />
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}
