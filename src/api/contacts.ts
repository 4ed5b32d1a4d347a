import { httpClient, type GetResponse } from '@/api/client';
import type { Contact } from '@/domain/api-types';

export async function fetchContacts(): Promise<Contact[]> {
  const { data } = await httpClient.get<GetResponse<'/contacts'>>('/contacts');
  return data.items;
}
