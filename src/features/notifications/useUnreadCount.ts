import { useQuery } from '@tanstack/react-query';

import { countUnreadNotificationsOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useUnreadCount(): number {
  return useQuery(countUnreadNotificationsOptions()).data?.unreadCount ?? 0;
}
