import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportVenue } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { confirmDiscard } from '@/components/unsavedInput';

import { DeleteVenueSheet } from './DeleteVenueSheet';
import { ExportRow } from './ExportRow';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

type SheetName = 'transfer' | 'delete';

export function OwnershipRows() {
  const { t } = useTranslation('administration');
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);

  /** A transfer changes the member's role, which unmounts covered forms as a deletion does. */
  async function showSheet(sheetName: SheetName) {
    if (await confirmDiscard()) setOpenSheet(sheetName);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="swap-horizontal-outline"
          title={t('transfer.title')}
          subtitle={t('transfer.description')}
          onPress={() => showSheet('transfer')}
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
          onPress={() => showSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'transfer' && <TransferOwnershipSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteVenueSheet onClose={closeSheet} />}
    </>
  );
}
