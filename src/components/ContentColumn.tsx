import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

interface ContentColumnProps extends ViewProps {
  isFullWidth?: boolean;
}

/** Centres content and limits its width on a tablet. */
export function ContentColumn({ isFullWidth, className, style, ...viewProps }: ContentColumnProps) {
  return (
    <View
      {...viewProps}
      className={clsx('w-full self-center', className)}
      style={[!isFullWidth && { maxWidth: MAX_CONTENT_WIDTH }, style]}
    />
  );
}
