import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { InboxButton } from '@/features/notifications/InboxButton';
import { NotificationsOffBanner } from '@/features/notifications/NotificationsOffBanner';
import { HandoverNotes } from '@/features/posts/HandoverNotes';
import { ClockHeroCard } from '@/features/time_clock/ClockHeroCard';
import type { LocalTime } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useActiveVenue } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { DueTodaySection } from './DueTodaySection';
import { refreshHome } from './refreshHome';
import { Shortcuts } from './Shortcuts';
import { SwapRequestsSection } from './SwapRequestsSection';
import { UpdateSections } from './UpdateSections';
import { useDashboard } from './useDashboard';

function getPartOfDay(time: LocalTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '17:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function StaffHome() {
  const { t } = useTranslation('dashboard');
  const { venue, member } = useActiveVenue();
  const { toLocalTime } = useVenueFormat();
  const partOfDay = getPartOfDay(toLocalTime(useNow()));
  const updates = useDashboard().data?.updates;

  return (
    <Screen
      title={t(`greeting.${partOfDay}`, { name: member.displayName.split(' ')[0] })}
      subtitle={venue.name}
      actions={<InboxButton />}
      banner={<NotificationsOffBanner />}
      onRefresh={refreshHome}
    >
      <ClockHeroCard />
      <Shortcuts />
      <HandoverNotes />
      <SwapRequestsSection />
      <DueTodaySection />
      {updates && <UpdateSections updates={updates} />}
    </Screen>
  );
}
