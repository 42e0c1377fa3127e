import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { AccountDataRows } from '@/features/administration/AccountDataRows';
import { OwnershipRows } from '@/features/administration/OwnershipRows';
import { SignOutButton } from '@/features/auth/SignOutButton';
import { useActiveVenue } from '@/store/activeVenue';
import { useSessionStore } from '@/store/session';

import { AccountRows } from './AccountRows';
import { VenueRows } from './VenueRows';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { venue, role } = useActiveVenue();
  const user = useSessionStore((state) => state.user);

  return (
    <Screen title={t('title')}>
      {user && <AccountRows user={user} />}
      <SectionHeader title={venue.name} variant="overline" />
      <VenueRows />
      {role === 'owner' && (
        <>
          <SectionHeader title={t('sections.ownership')} variant="overline" />
          <OwnershipRows />
        </>
      )}
      <SectionHeader title={t('sections.data')} variant="overline" />
      <AccountDataRows />
      <SignOutButton />
    </Screen>
  );
}
