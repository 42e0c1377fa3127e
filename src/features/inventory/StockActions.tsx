import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/components/ActionTile';
import { Button } from '@/components/Button';

import { useCanManageStock } from './useCanManageStock';

const ACTIONS = [
  { name: 'receive', icon: 'download-outline', path: '/deliveries/new' },
  { name: 'count', icon: 'clipboard-outline', path: '/stock-counts' },
  { name: 'waste', icon: 'trash-outline', path: '/waste/new' },
  { name: 'order', icon: 'cart-outline', path: '/order-list' },
] as const;

export function StockActions() {
  const { t } = useTranslation('inventory');
  if (!useCanManageStock()) {
    return (
      <Button
        variant="soft"
        icon="trash-outline"
        label={t('actions.logWaste')}
        onPress={() => router.navigate('/waste/new')}
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      {ACTIONS.map(({ name, icon, path }) => (
        <ActionTile
          key={name}
          icon={icon}
          label={t(`actions.${name}`)}
          onPress={() => router.navigate(path)}
        />
      ))}
    </View>
  );
}
