import { httpClient, type GetResponse } from '@/api/client';
import type { Address, AddressMatch } from '@/domain/api-types';
import type { Position } from '@/domain/location';

export async function fetchAddress({ lat, lng }: Position): Promise<Address> {
  const params = { lat, lng };
  const { data } = await httpClient.get<GetResponse<'/geocode'>>('/geocode', { params });
  return data;
}

export async function searchAddresses(query: string, signal: AbortSignal): Promise<AddressMatch[]> {
  const { data } = await httpClient.get<GetResponse<'/geocode/search'>>('/geocode/search', {
    params: { query },
    signal,
  });
  return data.items;
}
