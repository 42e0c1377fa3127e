import type { PropsWithChildren } from 'react';

import type { ColorName } from '@/theme/tokens';

import { Card } from './Card';
import { Text } from './Text';

/** The most characters that fit a half-width tile in the figure size, as in "1,010.25 h". */
const MAX_FIGURE_LENGTH = 10;

interface StatTileProps {
  label: string;
  value: string;
  caption?: string;
  captionColor?: ColorName;
  onPress?: () => void;
}

/** Fills its share of a `flex-row gap-3` view. `children` follow the value, such as a ProgressBar. */
export function StatTile({
  label,
  value,
  caption,
  captionColor,
  children,
  ...cardProps
}: PropsWithChildren<StatTileProps>) {
  return (
    <Card {...cardProps} className="flex-1" contentClassName="gap-0.5 px-3.5 py-3">
      <Text variant="overline" numberOfLines={1}>
        {label}
      </Text>
      <Text
        variant={value.length > MAX_FIGURE_LENGTH ? 'heading' : 'figure'}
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
