import { clsx } from 'clsx';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

const TALL_WINDOW_HEIGHT = 1000;

interface KioskPanelProps {
  /** An Avatar or an IconTile. */
  figure?: ReactNode;
  title: string;
  message?: string;
  link?: { label: string; onPress: () => void };
  isWide?: boolean;
}

/** The centred column that every step after the name list uses. */
export function KioskPanel({
  figure,
  title,
  message,
  link,
  isWide = false,
  children,
}: PropsWithChildren<KioskPanelProps>) {
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);

  return (
    <>
      <ScrollView
        className="grow-0"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerClassName={clsx(
          'w-full gap-3 self-center px-4 pb-2',
          isWide ? 'max-w-[720px]' : 'max-w-[440px]',
          isTall ? 'pt-32' : 'pt-4',
        )}
      >
        <View className="items-center gap-1">
          {figure ? <View className="py-1">{figure}</View> : null}
          <Text role="heading" variant="title" numberOfLines={2} className="text-center">
            {title}
          </Text>
          {message ? (
            <Text color="textMuted" className="text-center">
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </ScrollView>
      {/* Outside the scroll view, so that ending a PIN session never needs a scroll. */}
      {link && (
        <View
          className={clsx(
            'items-center border-t pb-1',
            isOverflowing ? 'border-border' : 'border-surface',
          )}
        >
          <Button {...link} variant="text" size="small" />
        </View>
      )}
    </>
  );
}
