import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/api/api-error';
import { recordUnexpectedError } from '@/services/error-reporting';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: recordUnexpectedError }),
  mutationCache: new MutationCache({ onError: recordUnexpectedError }),
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failureCount, error) => failureCount === 0 && getErrorCode(error) === 'network_error',
    },
    // Offline, a mutation fails with a message instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
});

/** The options of a query whose data stays readable offline and after a restart. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };
