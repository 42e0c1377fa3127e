import { useQuery } from '@tanstack/react-query';

import type { SopRead } from '@/api/generated';
import {
  getSopOptions,
  getSopVersionOptions,
  listSopsOptions,
  listSopsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import type { DeviceServices } from '@/device/DeviceServices';
import { prefetchPhotos } from '@/features/photos/photoSource';

export function useSops() {
  return useQuery(listSopsOptions());
}

/** Reads the SOP from the library, which is cached for offline use, and fetches what that lacks. */
export function useSop(sopId: string, version?: number) {
  const library = useSops();
  const currentSop = library.data?.find(({ id }) => id === sopId);
  const isInLibrary =
    currentSop !== undefined && (version ?? currentSop.version) === currentSop.version;
  const isFetched = !isInLibrary && !library.isPending;

  const currentQuery = useQuery({
    ...getSopOptions({ path: { sop_id: sopId } }),
    enabled: isFetched && !version,
  });
  const versionQuery = useQuery({
    ...getSopVersionOptions({ path: { sop_id: sopId, version: version ?? 0 } }),
    enabled: isFetched && Boolean(version),
  });
  if (isInLibrary) return { ...library, data: currentSop };
  return version ? versionQuery : currentQuery;
}

/** Shows a write's reply at once, before the library is refetched. */
export function storeSop(sop: SopRead): void {
  if (sop.version !== sop.currentVersion) return;
  queryClient.setQueryData<SopRead[]>(
    listSopsQueryKey(),
    (sops) => sops && [...sops.filter(({ id }) => id !== sop.id), sop],
  );
}

export async function prefetchSops(device: DeviceServices): Promise<void> {
  await queryClient.prefetchQuery(listSopsOptions());
  const sops = queryClient.getQueryData<SopRead[]>(listSopsQueryKey()) ?? [];
  const steps = sops.flatMap((sop) => (sop.archived ? [] : sop.steps));
  await prefetchPhotos(
    device,
    steps.flatMap(({ photoId }) => photoId ?? []),
  );
}
