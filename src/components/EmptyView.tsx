import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { StatusTone } from '@/theme/tones';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: StatusTone;
  action?: ButtonProps;
}

export function EmptyView({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: PropsWithChildren<EmptyViewProps>) {
  return (
    <Card contentClassName="items-center gap-3 px-5 py-6">
      <IconTile icon={icon} tone={tone} size={52} isRound />
      <View className="max-w-[360px] gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button className="mt-1 min-w-[168px] max-w-full" {...action} />}
      {children}
    </Card>
  );
}
