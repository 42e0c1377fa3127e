import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

/** Centres content and limits its width on a tablet. */
export function ContentColumn({ className, style, ...viewProps }: ViewProps) {
  return (
    <View
      {...viewProps}
      className={clsx('w-full self-center', className)}
      style={[{ maxWidth: MAX_CONTENT_WIDTH }, style]}
    />
  );
}
