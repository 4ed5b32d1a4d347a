import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { fetchContacts } from '@/api/contacts';
import { fetchAddress } from '@/api/geocoding';
import { fetchServiceTypes } from '@/api/service-types';
import type { Address } from '@/domain/api-types';
import type { Position } from '@/domain/location';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queries/query-client';

const HOUR_MS = 3_600_000;

export const serviceTypesQuery = queryOptions({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ['service-types'],
  queryFn: fetchServiceTypes,
  staleTime: HOUR_MS,
});

export const contactsQuery = queryOptions({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ['contacts'],
  queryFn: fetchContacts,
  staleTime: HOUR_MS,
});

export function createAddressQuery({ lat, lng }: Position): UseQueryOptions<Address> {
  return {
    queryKey: ['address', lat, lng],
    queryFn: () => fetchAddress({ lat, lng }),
    staleTime: Infinity,
  };
}
