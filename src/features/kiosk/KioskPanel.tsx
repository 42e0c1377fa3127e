import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';

interface KioskPanelProps {
  /** An Avatar or an IconTile. */
  figure?: ReactNode;
  title: string;
  message?: string;
  link?: { label: string; onPress: () => void };
}

/** The centred column that every step after the name list uses. */
export function KioskPanel({
  figure,
  title,
  message,
  link,
  children,
}: PropsWithChildren<KioskPanelProps>) {
  return (
    <ScrollView contentContainerClassName="w-full max-w-[440px] gap-3 self-center p-4">
      <View className="items-center gap-1">
        {figure ? <View className="py-1">{figure}</View> : null}
        <Text role="heading" variant="heading" numberOfLines={2} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
      {link && (
        <View className="items-center pt-2">
          <TextLink {...link} />
        </View>
      )}
    </ScrollView>
  );
}
