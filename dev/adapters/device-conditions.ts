type ConditionName = 'apiPort' | 'camera' | 'location' | 'network';

const STORAGE_KEY = 'fogline.device-conditions';

let conditions: URLSearchParams | undefined;

/** Navigation rewrites the address, so a reload reuses the query that the page was opened with. */
function readConditions(): URLSearchParams {
  const [entry] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (entry?.type !== 'reload') sessionStorage.setItem(STORAGE_KEY, window.location.search);
  return new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '');
}

export function getDeviceCondition(name: ConditionName): string | undefined {
  conditions ??= readConditions();
  return conditions.get(name) ?? undefined;
}
