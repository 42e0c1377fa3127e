import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportVenue } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';

import { DeleteVenueSheet } from './DeleteVenueSheet';
import { ExportRow } from './ExportRow';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

export function OwnershipRows() {
  const { t } = useTranslation('administration');
  const [openSheet, setOpenSheet] = useState<'transfer' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="swap-horizontal-outline"
          title={t('transfer.title')}
          subtitle={t('transfer.description')}
          onPress={() => setOpenSheet('transfer')}
        />
        <ExportRow
          title={t('exportVenue.title')}
          description={t('exportVenue.description')}
          download={exportVenue}
        />
        <ListRow
          icon="trash-outline"
          iconTone="danger"
          title={t('deleteVenue.title')}
          titleColor="danger"
          subtitle={t('deleteVenue.description')}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'transfer' && <TransferOwnershipSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteVenueSheet onClose={closeSheet} />}
    </>
  );
}
