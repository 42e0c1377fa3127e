import { isRoleAtLeast, useActiveVenue } from '@/store/activeVenue';

/** Whether the member may receive and count stock. */
export function useCanManageStock(): boolean {
  const { role, venue } = useActiveVenue();
  return isRoleAtLeast(role, 'supervisor') || venue.staffCanManageStock;
}
