import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Card } from './Card';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** Points of window width per character that fits a half-width tile: 10 at 390 and 8 at 320. */
const WINDOW_WIDTH_PER_CHARACTER = 39;

interface StatTileProps {
  label: string;
  value: string;
  /** The adjacent tile's value. The longer of the two sets the font size, so that they match. */
  siblingValue?: string;
  caption?: string;
  captionColor?: ColorName;
  onPress?: () => void;
}

/**
 * Fills its share of a `flex-row flex-wrap gap-3` view, or a whole line of it with large text.
 * `children` follow the value, such as a ProgressBar.
 */
export function StatTile({
  label,
  value,
  siblingValue = '',
  caption,
  captionColor,
  children,
  ...cardProps
}: PropsWithChildren<StatTileProps>) {
  const { width, fontScale } = useWindowDimensions();
  const isFullWidth = useIsLargeText();
  const maxFigureLength = (width / fontScale / WINDOW_WIDTH_PER_CHARACTER) * (isFullWidth ? 2 : 1);
  const figureLength = Math.max(value.length, siblingValue.length);
  return (
    <Card
      {...cardProps}
      className={isFullWidth ? 'w-full shrink' : 'flex-1'}
      contentClassName="gap-0.5 px-3.5 py-3"
    >
      <Text variant="overline" numberOfLines={1}>
        {label}
      </Text>
      <Text
        variant={figureLength > maxFigureLength ? 'heading' : 'figure'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color={captionColor} numberOfLines={3}>
          {caption}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
