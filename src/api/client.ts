import { create, type AxiosError } from 'axios';

import { getAdapters } from '@/adapters/registry';
import { ApiError, convertToApiError } from '@/api/api-error';
import type { paths } from '@/api/schema';
import type { ErrorBody } from '@/domain/api-types';
import { expireSession, useAuthStore } from '@/stores/authStore';

const REQUEST_TIMEOUT_MS = 10_000;

/** The generated type of the JSON that `GET Path` answers with. */
export type GetResponse<Path extends keyof paths> = paths[Path] extends {
  get: { responses: { 200: { content: { 'application/json': infer Body } } } };
}
  ? Body
  : never;

export function getAuthorizationHeader(token: string | null): string {
  return `Bearer ${token}`;
}

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.request.use(
  (config) => {
    const { token } = useAuthStore.getState();
    config.baseURL = getAdapters().apiUrl;
    if (token) config.headers.Authorization = getAuthorizationHeader(token);
    return config;
  },
  null,
  // A request carries the token of the user who was signed in when it was made.
  { synchronous: true },
);

httpClient.interceptors.response.use(
  (response) => {
    // A captive portal answers any request with 200 and its own page.
    const isJson = typeof response.data === 'object';
    if (response.status !== 204 && !isJson) throw new ApiError('network_error');
    return response;
  },
  (axiosError: AxiosError<ErrorBody | undefined>) => {
    const error = convertToApiError(axiosError);
    const currentHeader = getAuthorizationHeader(useAuthStore.getState().token);
    const isCurrentSession = axiosError.config?.headers.Authorization === currentHeader;
    if (error.code === 'unauthorized' && isCurrentSession) expireSession();
    throw error;
  },
);
