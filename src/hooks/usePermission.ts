import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { getAdapters } from '@/adapters/registry';
import type { PermissionStatus } from '@/adapters/types';
import { recordUnexpectedError } from '@/services/error-reporting';

type PermissionName = 'camera' | 'location';

/** Read again on each return to the foreground, since the user may come from system settings. */
export function usePermission(name: PermissionName): PermissionStatus | undefined {
  return useQuery({
    queryKey: ['permission', name],
    queryFn: () => getAdapters()[name].getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

/** Like `usePermission`, and shows the system's prompt once if it has not been answered. */
export function useRequestedPermission(
  name: PermissionName,
  isEnabled: boolean,
): PermissionStatus | undefined {
  const queryClient = useQueryClient();
  const status = usePermission(name);
  const hasPrompted = useRef(false);
  const [hasAnswered, setHasAnswered] = useState(false);

  useEffect(() => {
    if (!isEnabled || status !== 'undetermined' || hasPrompted.current) return;
    hasPrompted.current = true;
    const adapter = getAdapters()[name];
    adapter
      .requestPermission()
      .then((answer) => queryClient.setQueryData(['permission', name], answer))
      .catch(recordUnexpectedError)
      .finally(() => setHasAnswered(true));
  }, [isEnabled, name, queryClient, status]);

  // After a first refusal Android is willing to prompt again, but the answer was still no.
  return status === 'undetermined' && hasAnswered ? 'denied' : status;
}
