import { httpClient } from '@/api/client';
import type { Language, Session } from '@/domain/api-types';

export async function requestSignInCode(email: string, language: Language): Promise<void> {
  await httpClient.post('/auth/code', { email, language });
}

export async function verifySignInCode(email: string, code: string): Promise<Session> {
  const { data } = await httpClient.post<Session>('/auth/verify', { email, code });
  return data;
}

export async function revokeSession(): Promise<void> {
  await httpClient.post('/auth/sign-out');
}
