import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  isRequired?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export function getInputBoxClassName(hasError: boolean, isFocused = false): string {
  const borderClassName = isFocused ? 'border-primary' : 'border-input-border';
  return clsx(
    'min-h-[50px] rounded-control border bg-surface',
    hasError ? 'border-danger' : borderClassName,
  );
}

export function FieldError({ label, error }: { label: string; error: string }) {
  useAnnouncement(`${label}. ${error}`);
  return (
    <Text role="alert" variant="caption" color="danger">
      {error}
    </Text>
  );
}

/** A label above any control, with its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  isRequired,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="captionStrong">
          {label}
          {isRequired && (
            <Text variant="captionStrong" color="danger">
              {' '}
              *
            </Text>
          )}
        </Text>
      )}
      {children}
      {error ? <FieldError label={label} error={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
