import type { Role } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { englishResources } from '@/i18n/resources';
import { isRoleAtLeast } from '@/store/activeVenue';

export interface ModuleLink {
  name: keyof typeof englishResources.more.modules;
  icon: IconName;
  path: string;
  minimumRole?: Role;
  maximumRole?: Role;
}

const MODULE_LINKS: ModuleLink[] = [
  { name: 'timesheets', icon: 'receipt-outline', path: '/timesheets', minimumRole: 'supervisor' },
  { name: 'myHours', icon: 'time-outline', path: '/my-hours' },
  { name: 'team', icon: 'people-outline', path: '/team' },
  { name: 'wastage', icon: 'bar-chart-outline', path: '/waste/report', minimumRole: 'supervisor' },
  { name: 'logWaste', icon: 'trash-outline', path: '/waste/new', maximumRole: 'staff' },
  { name: 'procedures', icon: 'book-outline', path: '/sops', maximumRole: 'staff' },
  { name: 'noticeboard', icon: 'megaphone-outline', path: '/noticeboard' },
  { name: 'requests', icon: 'file-tray-outline', path: '/requests' },
  { name: 'timeOff', icon: 'sunny-outline', path: '/time-off' },
  { name: 'settings', icon: 'settings-outline', path: '/settings' },
];

export function listModules(role: Role): ModuleLink[] {
  return MODULE_LINKS.filter(
    ({ minimumRole = 'staff', maximumRole = 'owner' }) =>
      isRoleAtLeast(role, minimumRole) && isRoleAtLeast(maximumRole, role),
  );
}
