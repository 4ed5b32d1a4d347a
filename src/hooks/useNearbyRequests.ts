import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchNearbyRequests } from '@/api/reports';
import type { NearbyRequest } from '@/domain/api-types';
import type { UnsentReport } from '@/domain/unsent-report';

/** Empty while loading and on failure: the list is a hint that nothing waits for. */
export function useNearbyRequests({
  userId,
  location,
  serviceCode,
}: UnsentReport): NearbyRequest[] {
  const { data } = useQuery({
    queryKey: ['nearby-requests', location?.lat, location?.lng, serviceCode],
    queryFn:
      userId && location && serviceCode
        ? () => fetchNearbyRequests(location, serviceCode)
        : skipToken,
  });
  return data ?? [];
}
