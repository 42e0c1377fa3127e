import { useTranslation } from 'react-i18next';

import type { MovementEntry } from '@/api/generated';
import { Badge } from '@/components/Badge';

/** Marks a movement that was reversed. The reversal itself says so in its title. */
export function UndoneBadge({ movement }: { movement: MovementEntry }) {
  const { t } = useTranslation('inventory');
  return movement.isReversed && !movement.reversesId && <Badge label={t('movement.undone')} />;
}
