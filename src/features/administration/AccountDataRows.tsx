import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportMyData } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportRow } from './ExportRow';

/** Needs no active venue, so that a former member can still download or delete their data. */
export function AccountDataRows() {
  const { t } = useTranslation('administration');
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <RowGroup>
        <ExportRow
          title={t('exportAccount.title')}
          description={t('exportAccount.description')}
          download={exportMyData}
        />
        <ListRow
          icon="trash-outline"
          iconTone="danger"
          title={t('deleteAccount.title')}
          titleColor="danger"
          subtitle={t('deleteAccount.description')}
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
