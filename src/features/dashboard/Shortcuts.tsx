import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useIsCompactHeight } from '@/components/useIsCompactHeight';

export function Shortcuts() {
  const { t } = useTranslation('dashboard');
  const size = useIsCompactHeight() ? 'small' : 'regular';

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        className="grow"
        variant="secondary"
        size={size}
        icon="trash-outline"
        label={t('shortcuts.logWaste')}
        onPress={() => router.navigate('/waste/new')}
      />
      <Button
        className="grow"
        variant="secondary"
        size={size}
        icon="book-outline"
        label={t('shortcuts.procedures')}
        onPress={() => router.navigate('/sops')}
      />
    </View>
  );
}
