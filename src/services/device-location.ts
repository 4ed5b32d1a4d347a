import { getAdapters } from '@/adapters/registry';
import { isFixFresh, type LocationFix } from '@/domain/location';
import { recordUnexpectedError } from '@/services/error-reporting';
import { runWithTimeout } from '@/services/timeout';

const FIX_TIMEOUT_MS = 15_000;

/** Null without permission, or when no fresh fix arrives in time. Never prompts the user. */
export async function findDeviceFix(): Promise<LocationFix | null> {
  const { location } = getAdapters();
  try {
    if ((await location.getPermission()) !== 'granted') return null;
    const fix = await runWithTimeout(() => location.getCurrentFix(), FIX_TIMEOUT_MS);
    return fix && isFixFresh(fix) ? fix : null;
  } catch {
    // The system rejects when location services are switched off.
    return null;
  }
}

/** Asks for the location permission first, where the system still prompts for it. */
export async function requestDeviceFix(): Promise<LocationFix | null> {
  await getAdapters().location.requestPermission().catch(recordUnexpectedError);
  return findDeviceFix();
}
