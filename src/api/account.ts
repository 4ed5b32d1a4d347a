import { httpClient, type GetResponse } from '@/api/client';
import type { AccountUpdate, User } from '@/domain/api-types';

export async function fetchAccount(): Promise<User> {
  const { data } = await httpClient.get<GetResponse<'/account'>>('/account');
  return data;
}

export async function patchAccount(update: AccountUpdate): Promise<User> {
  const { data } = await httpClient.patch<User>('/account', update);
  return data;
}

export async function deleteStoredAccount(): Promise<void> {
  await httpClient.delete('/account');
}
