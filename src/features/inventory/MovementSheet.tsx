import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MovementEntry } from '@/api/generated';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { PhotoThumbnail } from '@/features/photos/PhotoThumbnail';
import { useVenueFormat } from '@/store/useVenueFormat';

import { getMovementTime, getMovementTitle, MOVEMENT_APPEARANCES } from './movementLabels';
import { UndoneBadge } from './UndoneBadge';
import { formatStock, formatStockChange, formatUnitCost } from './units';
import { useCanManageStock } from './useCanManageStock';
import { useReverseMovement } from './useReverseMovement';

interface MovementSheetProps {
  movement: MovementEntry;
  onClose: () => void;
}

export function MovementSheet({ movement, onClose }: MovementSheetProps) {
  const { t } = useTranslation(['inventory', 'common']);
  const { formatDateTime, formatCurrency } = useVenueFormat();
  const canManageStock = useCanManageStock();
  const reverseMovement = useReverseMovement();
  const [isConfirming, setIsConfirming] = useState(false);
  const { itemId, itemName, qty, unit, countId } = movement;

  function confirmUndo() {
    onClose();
    const quantity = formatStock(Math.abs(qty), unit);
    const description = t('itemQuantity', { name: itemName, quantity });
    const stockChange = movement.isCountedAfter ? undefined : { itemId, qty: -qty };
    reverseMovement({ movementId: movement.id, description, stockChange });
  }

  function openCount() {
    onClose();
    router.navigate(`/stock-counts/${countId}`);
  }

  return (
    <BottomSheet
      title={itemName}
      subtitle={formatDateTime(getMovementTime(movement))}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          {...MOVEMENT_APPEARANCES[movement.kind]}
          title={getMovementTitle(movement)}
          titleAccessory={<UndoneBadge movement={movement} />}
          subtitle={formatUnitCost(formatCurrency(movement.costAtTime, 'unitCost'), unit)}
          value={formatStockChange(qty, unit)}
          valueCaption={formatCurrency(movement.cost)}
        />
        <ListRow
          icon="person-outline"
          iconTone="neutral"
          title={movement.memberName}
          subtitle={
            movement.isSyncedLate
              ? t('movement.receivedAt', { time: formatDateTime(movement.at) })
              : t('movement.recordedBy')
          }
        />
        {movement.answerId !== null && (
          <ListRow
            icon="thermometer-outline"
            iconTone="warning"
            title={t('movement.afterReading')}
          />
        )}
        {countId !== null && canManageStock && (
          <ListRow icon="list-outline" title={t('movement.openCount')} onPress={openCount} />
        )}
      </RowGroup>
      {movement.note !== '' && <Text>{movement.note}</Text>}
      {movement.photoId !== null && (
        <PhotoThumbnail photoId={movement.photoId} label={itemName} size="wide" />
      )}
      {movement.canReverse && (
        <Button
          variant="danger"
          icon="arrow-undo-outline"
          label={t('movement.undo')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('movement.undoTitle')}
        message={t('movement.undoMessage')}
        confirmLabel={t('common:actions.undo')}
        isDestructive
        onConfirm={confirmUndo}
        onCancel={() => setIsConfirming(false)}
      />
    </BottomSheet>
  );
}
