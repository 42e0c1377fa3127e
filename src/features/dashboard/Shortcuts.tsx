import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';

export function Shortcuts() {
  const { t } = useTranslation('dashboard');

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        className="grow"
        variant="secondary"
        icon="trash-outline"
        label={t('shortcuts.logWaste')}
        onPress={() => router.push('/waste/new')}
      />
      <Button
        className="grow"
        variant="secondary"
        icon="book-outline"
        label={t('shortcuts.procedures')}
        onPress={() => router.push('/sops')}
      />
    </View>
  );
}
