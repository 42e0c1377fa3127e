import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface HeroCardProps {
  overline: string;
  title: ReactNode;
  subtitle?: string;
  titleVariant?: 'title' | 'figure' | 'display';
}

export function HeroCard({
  overline,
  title,
  subtitle,
  titleVariant = 'figure',
  children,
}: PropsWithChildren<HeroCardProps>) {
  return (
    <View className="gap-4 rounded-hero bg-brand p-[18px]">
      <View className="gap-1">
        <Text variant="overline" color="onBrandMuted">
          {overline}
        </Text>
        <Text variant={titleVariant} color="onBrand" isTabular={titleVariant !== 'title'}>
          {title}
        </Text>
        {subtitle ? <Text color="onBrandMuted">{subtitle}</Text> : null}
      </View>
      {children}
    </View>
  );
}
