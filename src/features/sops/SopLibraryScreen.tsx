import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';

import { AddSopButton, SopLibrary } from './SopLibrary';

export function SopLibraryScreen() {
  const { t } = useTranslation('sops');
  const { venue } = useActiveVenue();
  const isManager = useHasRole('manager');
  return (
    <Screen
      title={t('title')}
      subtitle={venue.name}
      isScrollable={false}
      actions={isManager && <AddSopButton />}
    >
      <SopLibrary />
    </Screen>
  );
}
