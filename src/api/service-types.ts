import { httpClient, type GetResponse } from '@/api/client';
import type { ServiceType } from '@/domain/api-types';

export async function fetchServiceTypes(): Promise<ServiceType[]> {
  const { data } = await httpClient.get<GetResponse<'/services'>>('/services');
  return data.items;
}
