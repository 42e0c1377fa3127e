import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MembershipRead } from '@/api/generated';
import { listMembershipsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { navigateBack } from '@/components/AppBar';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { HeroCard } from '@/components/HeroCard';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { ListSkeleton } from '@/components/Skeleton';
import { AccountDataRows } from '@/features/administration/AccountDataRows';
import { SignOutButton } from '@/features/auth/SignOutButton';
import { joinDetails } from '@/lib/joinDetails';
import { getMembership, selectVenue, useSessionStore } from '@/store/session';

import { VENUE_TYPE_ICONS } from './venueSchema';

function VenueRow({ membership, isCurrent }: { membership: MembershipRead; isCurrent: boolean }) {
  const { t } = useTranslation(['venues', 'common']);
  const { venue, member } = membership;
  return (
    <ListRow
      icon={VENUE_TYPE_ICONS[venue.type]}
      title={venue.name}
      subtitle={joinDetails(t(`types.${venue.type}`), t(`common:roles.${member.role}`))}
      trailing={isCurrent && <Badge label={t('picker.current')} tone="success" />}
      onPress={isCurrent ? navigateBack : () => selectVenue(membership)}
    />
  );
}

export function VenuePickerScreen() {
  const { t } = useTranslation('venues');
  const user = useSessionStore((state) => state.user);
  const activeVenueId = useSessionStore((state) => getMembership(state)?.venue.id);
  const hasLostAccess = useSessionStore((state) =>
    Boolean(state.activeVenueId && !getMembership(state)),
  );
  const query = useQuery({ ...listMembershipsOptions(), refetchOnMount: 'always' });

  return (
    <Screen
      title={t('picker.title')}
      subtitle={user?.email}
      hasBackButton={activeVenueId !== undefined}
      banner={hasLostAccess && <Banner message={t('picker.accessEnded')} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(memberships) =>
          memberships.length === 0 ? (
            <HeroCard
              overline={t('picker.welcomeOverline')}
              title={t('picker.welcomeTitle', { name: user?.displayName })}
              titleVariant="title"
              subtitle={t('picker.welcomeSubtitle')}
            />
          ) : (
            <>
              <RowGroup>
                {memberships.map((membership) => (
                  <VenueRow
                    key={membership.venue.id}
                    membership={membership}
                    isCurrent={membership.venue.id === activeVenueId}
                  />
                ))}
              </RowGroup>
              <SectionHeader title={t('picker.addSection')} variant="overline" />
            </>
          )
        }
      </QueryView>
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={t('picker.join')}
          subtitle={t('picker.joinDescription')}
          onPress={() => router.navigate('/venues/join')}
        />
        <ListRow
          icon="add-circle-outline"
          title={t('picker.create')}
          subtitle={t('picker.createDescription')}
          onPress={() => router.navigate('/venues/new')}
        />
      </RowGroup>
      {activeVenueId === undefined && (
        <View className="grow justify-end gap-3">
          <AccountDataRows />
          <SignOutButton />
        </View>
      )}
    </Screen>
  );
}
