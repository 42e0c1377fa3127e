import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ToastOptions } from './toast';

function ToastCard({
  icon,
  toast,
}: {
  icon: IconName;
  toast: ToastConfigParams<ToastOptions | undefined>;
}) {
  const { t } = useTranslation();
  const { text1: message, isVisible, hide } = toast;
  const onUndo = toast.props?.onUndo;

  useEffect(() => {
    if (isVisible && message) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message]);

  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className="mx-4 min-h-12 max-w-[480px] flex-row items-center gap-2.5 rounded-card bg-text px-4"
    >
      <Icon name={icon} color="background" />
      <Text variant="label" color="background" className="shrink py-3">
        {message}
      </Text>
      {onUndo && (
        <Pressable
          role="button"
          className="min-h-11 justify-center pl-2 active:opacity-60"
          onPress={() => {
            hide();
            onUndo();
          }}
        >
          <Text variant="label" color="primaryMuted" className="underline">
            {t('actions.undo')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (toast) => <ToastCard icon="checkmark-circle" toast={toast} />,
  error: (toast) => <ToastCard icon="alert-circle" toast={toast} />,
  info: (toast) => <ToastCard icon="information-circle" toast={toast} />,
};

export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + 8} />;
}
