import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';

import { Touchable } from './Touchable';

const BORDER_CLASS_NAMES = {
  neutral: 'border-border',
  primary: 'border-primary',
  danger: 'border-danger',
};

interface CardProps {
  onPress?: () => void;
  accessibilityLabel?: string;
  tone?: keyof typeof BORDER_CLASS_NAMES;
  className?: string;
  /** Replaces the default padding and gap. */
  contentClassName?: string;
}

export function Card({
  accessibilityLabel,
  tone = 'neutral',
  className,
  contentClassName = 'gap-3 p-4',
  ...touchableProps
}: PropsWithChildren<CardProps>) {
  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibilityLabel}
      className={clsx('rounded-card border bg-surface', BORDER_CLASS_NAMES[tone], className)}
      contentClassName={contentClassName}
    />
  );
}
