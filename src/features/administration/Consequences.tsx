import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';

const KINDS = [
  { kind: 'erased', icon: 'trash-outline', tone: 'danger' },
  { kind: 'kept', icon: 'archive-outline', tone: 'neutral' },
] as const;

/** States in full what a deletion erases and what it keeps. */
export function Consequences(descriptions: { erased: string; kept: string }) {
  const { t } = useTranslation('administration');
  return (
    <RowGroup>
      {KINDS.map(({ kind, icon, tone }) => (
        <View key={kind} className="flex-row gap-3 p-3.5">
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1 gap-px">
            <Text variant="label">{t(`consequences.${kind}`)}</Text>
            <Text variant="caption">{descriptions[kind]}</Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
