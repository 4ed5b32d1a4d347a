import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { searchAddresses } from '@/api/geocoding';
import type { Address, AddressMatch } from '@/domain/api-types';
import type { Position } from '@/domain/location';
import { createAddressQuery } from '@/services/queries/public-queries';

export function useAddress(position: Position): Address | null {
  return useQuery(createAddressQuery(position)).data ?? null;
}

export function useAddressSearch(query: string): UseQueryResult<AddressMatch[]> {
  return useQuery({
    queryKey: ['address-search', query],
    queryFn: ({ signal }) => searchAddresses(query, signal),
    placeholderData: keepPreviousData,
  });
}
