import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { PunchType } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';

import { PUNCH_STYLES } from './punchStyles';
import type { PunchActions } from './usePunchButtons';

/** On a narrower screen, an icon would wrap the label of a half-width button. */
const MIN_WIDTH_FOR_ICONS = 375;

interface PunchButtonProps extends Omit<Partial<ButtonProps>, 'onPress'> {
  type: PunchType;
  actions: PunchActions;
}

export function PunchButton({ type, actions, ...buttonProps }: PunchButtonProps) {
  const { t } = useTranslation('time_clock');
  const { width, fontScale } = useWindowDimensions();
  return (
    <Button
      className="flex-1"
      label={t(`actions.${type}`)}
      icon={width / fontScale >= MIN_WIDTH_FOR_ICONS ? PUNCH_STYLES[type].icon : undefined}
      onPress={() => actions.pressButton(type)}
      {...buttonProps}
    />
  );
}
