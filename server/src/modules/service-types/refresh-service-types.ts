import type { CityService } from '../../clients/open311/response-schemas.js';
import type { Dependencies } from '../../dependencies.js';
import { getCityState, updateCityState } from '../city/city-state-repository.js';
import { readWithRetries } from '../city/read-with-retries.js';
import { listServiceTypes, replaceServiceTypes } from './service-type-repository.js';
import type { ServiceType } from './service-type-schemas.js';

const CACHE_MAX_AGE_MS = 6 * 3_600_000;

function isFresh(cachedAt: Date | null): boolean {
  return cachedAt !== null && Date.now() - cachedAt.getTime() < CACHE_MAX_AGE_MS;
}

/**
 * Replaces a stale cache with the city's service list. A service whose definition cannot be read
 * keeps its cached entry, and the next call reads only those definitions again.
 */
export async function refreshServiceTypes(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  const { db, open311, cityRateLimiter, logger } = dependencies;
  if (isFresh((await getCityState(db)).servicesRefreshedAt)) return;

  const services = await readWithRetries({ cityRateLimiter, signal }, () =>
    open311.listServices(signal),
  );
  const cache = new Map((await listServiceTypes(db)).map((cached) => [cached.code, cached]));
  const serviceTypes: ServiceType[] = [];
  let isComplete = true;

  for (const service of services) {
    const cached = cache.get(service.code);
    try {
      serviceTypes.push(await readServiceType(dependencies, service, cached, signal));
    } catch (error) {
      signal.throwIfAborted();
      logger.warn({ err: error, serviceCode: service.code }, 'Service definition read failed');
      isComplete = false;
      if (cached) serviceTypes.push(cached);
    }
  }

  if (serviceTypes.length === 0) {
    logger.warn('The city listed no usable service; the cache is unchanged');
    return;
  }
  await replaceServiceTypes(db, serviceTypes);
  if (isComplete) await updateCityState(db, { servicesRefreshedAt: new Date() });
}

async function readServiceType(
  { open311, cityRateLimiter }: Dependencies,
  { hasAttributes, ...service }: CityService,
  cached: ServiceType | undefined,
  signal: AbortSignal,
): Promise<ServiceType> {
  if (cached && isFresh(cached.cachedAt)) return cached;

  const attributes = hasAttributes
    ? await readWithRetries({ cityRateLimiter, signal }, () =>
        open311.getServiceAttributes(service.code, signal),
      )
    : [];
  return { ...service, attributes: attributes ?? cached?.attributes ?? [], cachedAt: new Date() };
}
