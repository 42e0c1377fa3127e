import { View } from 'react-native';

const FILL_CLASS_NAMES = {
  primary: 'h-full rounded-full bg-primary',
  success: 'h-full rounded-full bg-success',
  warning: 'h-full rounded-full bg-warning-fill',
  danger: 'h-full rounded-full bg-danger',
};

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: keyof typeof FILL_CLASS_NAMES;
}

export function ProgressBar({ progress, label, tone = 'primary' }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 w-full overflow-hidden rounded-full bg-surface-muted"
    >
      <View className={FILL_CLASS_NAMES[tone]} style={{ width: `${percent}%` }} />
    </View>
  );
}
