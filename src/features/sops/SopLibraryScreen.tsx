import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { useActiveVenue } from '@/store/activeVenue';

import { SopLibrary } from './SopLibrary';

export function SopLibraryScreen() {
  const { t } = useTranslation('sops');
  const { venue } = useActiveVenue();
  return (
    <Screen title={t('title')} subtitle={venue.name} isScrollable={false}>
      <SopLibrary />
    </Screen>
  );
}
