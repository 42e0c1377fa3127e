import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColorTokens } from '@/theme/useColorTokens';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColorTokens();
  return (
    <ListRow
      {...rowProps}
      actions={
        <View className="min-h-11 justify-center">
          <Switch
            aria-label={rowProps.title}
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.inputBorder, true: colors.primaryMuted }}
            thumbColor={value ? colors.primary : colors.onBrand}
          />
        </View>
      }
    />
  );
}
