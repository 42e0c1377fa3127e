import { clsx } from 'clsx';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes the tile one choice of a radio group. */
  isSelected?: boolean;
}

/** An icon above a label. Fills its share of a `flex-row gap-2` view. */
export function ActionTile({ icon, label, onPress, isSelected }: ActionTileProps) {
  return (
    <Touchable
      onPress={onPress}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      className={clsx(
        'flex-1 rounded-card border',
        isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-surface',
      )}
      contentClassName="min-h-16 items-center justify-center gap-1 px-0.5 py-2"
    >
      <Icon name={icon} size={22} color={isSelected === false ? 'text' : 'primary'} />
      <Text
        variant="captionStrong"
        color={isSelected ? 'primary' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}
