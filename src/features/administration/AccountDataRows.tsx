import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { exportMyData } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { showErrorToast } from '@/components/toast';
import { confirmDiscard } from '@/components/unsavedInput';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportRow } from './ExportRow';

/** Needs no active venue, so that a former member can still download or delete their data. */
export function AccountDataRows() {
  const { t } = useTranslation('administration');
  const [isDeleting, setIsDeleting] = useState(false);
  const privacyPolicyUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;

  function openPrivacyPolicy(url: string) {
    Linking.openURL(url).catch(() => showErrorToast(t('privacyPolicy.failed', { url })));
  }

  async function openDeletionSheet() {
    if (await confirmDiscard()) setIsDeleting(true);
  }

  return (
    <>
      <RowGroup>
        {privacyPolicyUrl ? (
          <ListRow
            icon="shield-checkmark-outline"
            title={t('privacyPolicy.title')}
            subtitle={t('privacyPolicy.description')}
            onPress={() => openPrivacyPolicy(privacyPolicyUrl)}
          />
        ) : null}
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
          onPress={openDeletionSheet}
        />
      </RowGroup>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
