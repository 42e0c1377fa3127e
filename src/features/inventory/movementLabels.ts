import type { MovementEntry, MovementKind, WasteReason } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';
import type { StatusTone } from '@/theme/tones';

export const WASTE_REASON_ICONS: Record<WasteReason, IconName> = {
  spoiled: 'leaf-outline',
  overproduced: 'layers-outline',
  dropped: 'arrow-down-outline',
  expired: 'hourglass-outline',
  returned: 'return-up-back-outline',
  other: 'ellipsis-horizontal',
};

export const MOVEMENT_APPEARANCES: Record<MovementKind, { icon: IconName; iconTone: StatusTone }> =
  {
    receive: { icon: 'download-outline', iconTone: 'success' },
    waste: { icon: 'trash-outline', iconTone: 'danger' },
    count_adjust: { icon: 'clipboard-outline', iconTone: 'primary' },
  };

export function getReasonLabel(reason: WasteReason): string {
  return i18n.t(`inventory:reasons.${reason}`);
}

export function getMovementTitle(movement: MovementEntry): string {
  const { kind, reason } = movement;
  if (movement.reversesId) return i18n.t(`inventory:movement.reversals.${kind}`);
  if (movement.isOpeningStock) return i18n.t('inventory:movement.openingStock');
  const title = i18n.t(`inventory:movement.kinds.${kind}`);
  return joinDetails(title, reason && getReasonLabel(reason));
}

/** A reversal's `effectiveAt` is that of its original, so `at` says when it was made. */
export function getMovementTime({ reversesId, at, effectiveAt }: MovementEntry): string {
  return reversesId ? at : effectiveAt;
}
