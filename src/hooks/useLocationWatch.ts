import { useEffect, useState } from 'react';

import { getAdapters } from '@/adapters/registry';
import type { LocationFix } from '@/domain/location';
import { useRequestedPermission } from '@/hooks/usePermission';

export type LocationWatchStatus = 'searching' | 'found' | 'off';

interface LocationWatch {
  status: LocationWatchStatus;
  fix: LocationFix | null;
}

/** Follows the device, so that each photo has a position at the moment of the shutter. */
export function useLocationWatch(isEnabled: boolean): LocationWatch {
  const permission = useRequestedPermission('location', isEnabled);
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [isServiceOff, setIsServiceOff] = useState(false);

  useEffect(() => {
    if (!isEnabled || permission !== 'granted') return;
    const subscription = getAdapters()
      .location.watchFixes(setFix)
      .catch(() => setIsServiceOff(true));
    return (): void => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isEnabled, permission]);

  if (permission === 'denied') return { status: 'off', fix: null };
  if (fix) return { status: 'found', fix };
  return { status: isServiceOff ? 'off' : 'searching', fix };
}
