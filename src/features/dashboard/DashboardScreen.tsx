import { useHasRole } from '@/store/activeVenue';

import { OverviewHome } from './OverviewHome';
import { StaffHome } from './StaffHome';

export function DashboardScreen() {
  return useHasRole('supervisor') ? <OverviewHome /> : <StaffHome />;
}
