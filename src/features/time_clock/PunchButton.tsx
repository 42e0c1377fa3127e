import { useTranslation } from 'react-i18next';

import type { PunchType } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';

import { PUNCH_STYLES } from './punchStyles';
import type { PunchActions } from './usePunchButtons';

interface PunchButtonProps extends Omit<Partial<ButtonProps>, 'onPress'> {
  type: PunchType;
  actions: PunchActions;
}

export function PunchButton({ type, actions, ...buttonProps }: PunchButtonProps) {
  const { t } = useTranslation('time_clock');
  return (
    <Button
      className="flex-1"
      label={t(`actions.${type}`)}
      icon={PUNCH_STYLES[type].icon}
      onPress={() => actions.pressButton(type)}
      {...buttonProps}
    />
  );
}
