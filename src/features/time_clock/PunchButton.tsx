import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { PunchType } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';

import { PUNCH_STYLES } from './punchStyles';
import type { PunchActions } from './usePunchButtons';

/** Below this width, at the default text size, an icon would wrap the label of a half-width button. */
const MIN_WIDTH_FOR_ICONS = 375;

interface PunchButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  type: PunchType;
  actions: PunchActions;
  /** Shows that the punch has just been made. */
  isDone?: boolean;
}

export function PunchButton({ type, actions, isDone, ...buttonProps }: PunchButtonProps) {
  const { t } = useTranslation('time_clock');
  const { width, fontScale } = useWindowDimensions();
  const icon = isDone ? 'checkmark' : PUNCH_STYLES[type].icon;
  return (
    <Button
      className="flex-1"
      label={t(isDone ? `doneActions.${type}` : `actions.${type}`)}
      icon={width / fontScale >= MIN_WIDTH_FOR_ICONS ? icon : undefined}
      onPress={() => actions.pressButton(type)}
      {...buttonProps}
    />
  );
}
