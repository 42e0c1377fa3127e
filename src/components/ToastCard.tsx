import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { hideToast, type ToastMessage } from './toast';

const ICON_NAMES = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

/** Taps pass through to the screen below, except on the Undo button. */
export function ToastCard({ kind, text, onUndo }: ToastMessage) {
  const { t } = useTranslation();
  return (
    <View
      role="alert"
      pointerEvents="box-none"
      className={clsx(
        'mx-4 max-w-[480px] flex-row rounded-card',
        kind === 'error' ? 'bg-danger' : 'bg-text',
      )}
    >
      <View
        pointerEvents="none"
        className="min-h-12 shrink flex-row items-center gap-2.5 px-4 py-3"
      >
        <Icon name={ICON_NAMES[kind]} color="background" />
        <Text variant="label" color="background" className="shrink">
          {text}
        </Text>
      </View>
      {onUndo && (
        <Pressable
          role="button"
          className="justify-center pl-1 pr-4 active:opacity-60"
          onPress={() => {
            hideToast();
            onUndo();
          }}
        >
          <Text variant="label" color="background" className="underline">
            {t('actions.undo')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
