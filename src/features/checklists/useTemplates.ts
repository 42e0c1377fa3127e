import { useQuery } from '@tanstack/react-query';

import { listChecklistTemplatesOptions } from '@/api/generated/@tanstack/react-query.gen';

/** Every template for a manager; for anyone else, the active ones whose runs they may open. */
export function useTemplates() {
  return useQuery(listChecklistTemplatesOptions());
}
