import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { queryClient } from '@/services/queries/query-client';

/** Bounds the stored history, so that start-up time does not depend on its length. */
const PERSISTED_PAGE_COUNT = 2;

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function keepNewestPages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, PERSISTED_PAGE_COUNT),
  };
}

const options: PersistQueryClientOptions = {
  queryClient,
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'fogline.queries' }),
  maxAge: Infinity,
  buster: '1',
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.isPersisted === true && state.data !== undefined,
    serializeData: keepNewestPages,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};

/** Restored data is displayed at once, and is refetched when a screen first uses it. */
export async function restoreQueries(): Promise<void> {
  await persistQueryClientRestore(options);
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

export function saveQueries(): Promise<void> {
  return persistQueryClientSave(options);
}

export function saveQueriesOnChange(): void {
  persistQueryClientSubscribe(options);
}
